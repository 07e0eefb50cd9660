import clsx from 'clsx'
import { X } from 'lucide-react'
import type { ReactNode } from 'react'
import { IconButton } from './Button'

interface DialogProps {
  title: string
  /** Takes the whole window, and lets its content run to the edges. */
  fullScreen?: boolean
  onClose(): void
  children: ReactNode
}

function show(dialog: HTMLDialogElement | null) {
  dialog?.showModal()
}

/** Open for as long as it is mounted: a sheet on a phone, a centred box on a wide screen. */
export function Dialog({ title, fullScreen, onClose, children }: DialogProps) {
  return (
    <dialog
      ref={show}
      aria-label={title}
      closedby="any"
      onClose={onClose}
      className={clsx(
        'w-full flex-col overflow-hidden text-body backdrop:bg-scrim/70 open:flex',
        fullScreen
          ? 'h-dvh max-h-none max-w-none bg-screen'
          : 'mb-0 max-w-column rounded-t-sheet border border-outline bg-card sm:mb-auto sm:rounded-sheet',
      )}
    >
      <div className="flex items-center justify-between gap-2 p-3 pl-4 pr-2">
        <h2 className="text-section">{title}</h2>
        <IconButton icon={X} label="Close" onClick={onClose} />
      </div>
      <div
        tabIndex={fullScreen ? undefined : 0}
        className={clsx(
          'min-h-0 grow',
          !fullScreen && 'grid gap-4 overflow-y-auto px-4 pb-8 pt-1 -outline-offset-2',
        )}
      >
        {children}
      </div>
    </dialog>
  )
}
