import type { InvestorMedia } from '@offmarket/shared/api/media'
import { ImageOff } from 'lucide-react'
import { useState } from 'react'
import { Dialog } from '@/components'
import { useFileLink } from './useFileLink'

/** Fills its frame, and opens uncropped on a press. */
export function Photo({ file, label }: { file: InvestorMedia; label: string }) {
  const [enlarged, setEnlarged] = useState(false)
  const [brokenUrl, setBrokenUrl] = useState<string>()
  const { request, link } = useFileLink(file.id, () => setBrokenUrl(undefined))
  const url = link?.url ?? file.imageUrl ?? undefined
  // Photos load as they are scrolled to, by when the link in the record may have expired.
  function onError() {
    setBrokenUrl(url)
    if (!link) request()
  }

  if (url === brokenUrl) {
    return (
      <button
        type="button"
        onClick={request}
        className="flex size-full flex-col items-center justify-center gap-2 bg-raised text-small text-muted"
      >
        <ImageOff size={24} /> Load this photo again
      </button>
    )
  }
  return (
    <>
      <button
        type="button"
        onClick={() => setEnlarged(true)}
        className="block size-full bg-raised -outline-offset-2"
      >
        <img
          src={url}
          alt={label}
          loading="lazy"
          onError={onError}
          className="size-full object-cover"
        />
      </button>
      {enlarged && (
        <Dialog title={label} fullScreen onClose={() => setEnlarged(false)}>
          <img src={url} alt={label} onError={onError} className="size-full object-contain" />
        </Dialog>
      )}
    </>
  )
}
