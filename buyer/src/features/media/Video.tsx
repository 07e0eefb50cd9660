import type { InvestorMedia } from '@offmarket/shared/api/media'
import { formatDuration } from '@offmarket/shared/media/labels'
import { Play } from 'lucide-react'
import { useRef, useState } from 'react'
import { useFileLink } from './useFileLink'

export function Video({ file }: { file: InvestorMedia }) {
  const [unplayable, setUnplayable] = useState(false)
  const { request, link, isPending, problem } = useFileLink(file.id, () => setUnplayable(false))
  const resumeAt = useRef(0)

  if (link && !unplayable) {
    return (
      <video
        src={link.url}
        controls
        autoPlay
        playsInline
        aria-label="Video"
        className="size-full bg-scrim"
        onLoadedMetadata={({ currentTarget }) => (currentTarget.currentTime = resumeAt.current)}
        onError={({ currentTarget }) => {
          resumeAt.current = currentTarget.currentTime
          if (Date.parse(link.expiresAt) <= Date.now()) request()
          else setUnplayable(true)
        }}
      />
    )
  }
  const length = file.durationSeconds === null ? '' : ` · ${formatDuration(file.durationSeconds)}`
  return (
    <button
      type="button"
      onClick={request}
      disabled={isPending}
      className="flex size-full flex-col items-center justify-center gap-2 bg-scrim p-4 text-small text-on-scrim active:opacity-80"
    >
      <span className="grid size-14 place-items-center rounded-full bg-on-scrim/20">
        <Play size={24} fill="currentColor" />
      </span>
      {problem ?? (unplayable ? 'This video did not play. Try again.' : `Play video${length}`)}
    </button>
  )
}
