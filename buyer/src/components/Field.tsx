import clsx from 'clsx'
import { useId, type ComponentProps, type ReactNode } from 'react'

interface Labels {
  label: string
  hint?: string
  error?: string
}

interface ControlProps {
  id: string
  className: string
  'aria-invalid': boolean
  'aria-describedby': string | undefined
}

function Labelled({
  label,
  hint,
  error,
  children,
}: Labels & { children(control: ControlProps): ReactNode }) {
  const id = useId()
  const note = error ?? hint
  return (
    <div className="flex flex-col gap-1.5 text-left">
      <label htmlFor={id} className="text-small font-semibold text-heading">
        {label}
      </label>
      {children({
        id,
        className: clsx(
          'min-h-12 w-full rounded-field border bg-raised px-3.5 py-2.5 text-heading -outline-offset-1 placeholder:text-muted',
          error ? 'border-bad focus-visible:outline-bad' : 'border-border',
        ),
        'aria-invalid': Boolean(error),
        'aria-describedby': note && `${id}-note`,
      })}
      {note && (
        <p
          id={`${id}-note`}
          role={error && 'alert'}
          className={clsx('text-caption', error ? 'text-bad' : 'text-muted')}
        >
          {note}
        </p>
      )}
    </div>
  )
}

export function Field({ label, hint, error, ...input }: Labels & ComponentProps<'input'>) {
  return (
    <Labelled {...{ label, hint, error }}>
      {(control) => <input {...input} {...control} />}
    </Labelled>
  )
}

export function TextArea({ label, hint, error, ...input }: Labels & ComponentProps<'textarea'>) {
  return (
    <Labelled {...{ label, hint, error }}>
      {(control) => <textarea rows={3} {...input} {...control} />}
    </Labelled>
  )
}

interface SwitchProps extends Omit<Labels, 'error'> {
  checked: boolean
  onChange(checked: boolean): void
}

export function Switch({ label, hint, checked, onChange }: SwitchProps) {
  return (
    <button
      type="button"
      role="switch"
      aria-checked={checked}
      onClick={() => onChange(!checked)}
      className="flex min-h-11 w-full items-center gap-4 text-left active:opacity-60"
    >
      <span className="flex-1">
        <span className="block font-semibold text-heading">{label}</span>
        {hint && <span className="block text-caption text-muted">{hint}</span>}
      </span>
      <span
        className={clsx(
          'h-7 w-12 shrink-0 rounded-full p-1 transition-colors',
          checked ? 'bg-accent' : 'bg-muted',
        )}
      >
        <span
          className={clsx(
            'block size-5 rounded-full bg-card transition-transform',
            checked && 'translate-x-5',
          )}
        />
      </span>
    </button>
  )
}
