import type { InvestorMedia } from '@offmarket/shared/api/media'
import { fileFacts, fileLabel } from '@offmarket/shared/media/labels'
import { Download, FileText, LoaderCircle } from 'lucide-react'
import { useFileLink } from './useFileLink'

export function DocumentRow({ file }: { file: InvestorMedia }) {
  // Documents are served as downloads, so this page stays where it is.
  const { request, isPending, problem } = useFileLink(file.id, (url) => location.assign(url))
  return (
    <button
      type="button"
      onClick={request}
      disabled={isPending}
      className="flex w-full items-center gap-3 p-3 text-left active:opacity-60"
    >
      <span className="grid size-11 shrink-0 place-items-center rounded-field bg-accent/10 text-accent">
        <FileText size={20} />
      </span>
      <span className="min-w-0 flex-1">
        <span className="line-clamp-2 font-semibold text-heading">
          {file.docType === 'other' ? file.fileName : fileLabel(file)}
        </span>
        {problem ? (
          <span role="alert" className="block text-caption text-bad">
            {problem}
          </span>
        ) : (
          <span className="block text-caption text-muted">{fileFacts(file)}</span>
        )}
      </span>
      {isPending ? (
        <LoaderCircle size={18} className="animate-spin text-muted" />
      ) : (
        <Download size={18} className="text-muted" />
      )}
    </button>
  )
}
