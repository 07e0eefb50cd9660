import { X } from 'lucide-react'
import type { ReactNode } from 'react'
import { IconButton } from './Button'

interface DialogProps {
  title: string
  onClose(): void
  children: ReactNode
}

function show(dialog: HTMLDialogElement | null) {
  dialog?.showModal()
}

/** Open for as long as it is mounted: a sheet on a phone, a centred box on a wide screen. */
export function Dialog({ title, onClose, children }: DialogProps) {
  return (
    <dialog
      ref={show}
      aria-label={title}
      onClose={onClose}
      className="mb-0 w-full max-w-column rounded-t-sheet border border-outline bg-card p-4 pb-8 text-body backdrop:bg-scrim/70 sm:mb-auto sm:rounded-sheet"
    >
      <div className="flex flex-col gap-4">
        <div className="flex items-center justify-between gap-2">
          <h2 className="text-section">{title}</h2>
          <IconButton icon={X} label="Close" onClick={onClose} className="-mr-2" />
        </div>
        {children}
      </div>
    </dialog>
  )
}
