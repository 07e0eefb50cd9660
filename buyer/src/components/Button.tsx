import clsx from 'clsx'
import { LoaderCircle, type LucideIcon } from 'lucide-react'
import type { ButtonHTMLAttributes, ReactNode } from 'react'
import { Link } from 'wouter'

const KINDS = {
  solid: 'bg-accent text-on-accent',
  outline: 'border border-border text-heading',
  ghost: 'text-accent',
  danger: 'border border-bad/40 text-bad',
}

interface Look {
  kind?: keyof typeof KINDS
  small?: boolean
  icon?: LucideIcon
  className?: string
}

const PRESSABLE =
  'rounded-full transition-opacity hover:opacity-90 active:opacity-60 disabled:opacity-50'

const classesOf = ({ kind = 'solid', small, className }: Look) =>
  clsx(
    'inline-flex items-center justify-center gap-2 py-2 text-center font-heading font-bold',
    small ? 'min-h-11 px-4 text-small' : 'min-h-[52px] px-6 text-subtitle',
    PRESSABLE,
    KINDS[kind],
    className,
  )

type NativeProps = ButtonHTMLAttributes<HTMLButtonElement>

export function Button(props: Look & NativeProps & { busy?: boolean }) {
  const { kind, small, icon, className, busy, disabled, children, ...rest } = props
  const Icon = busy ? LoaderCircle : icon
  return (
    <button
      type="button"
      {...rest}
      disabled={disabled || busy}
      className={classesOf({ kind, small, className })}
    >
      {Icon && <Icon size={18} className={clsx('shrink-0', busy && 'animate-spin')} />}
      {children}
    </button>
  )
}

export function ButtonLink({
  href,
  icon: Icon,
  children,
  ...look
}: Look & { href: string; children: ReactNode }) {
  return (
    <Link href={href} className={classesOf(look)}>
      {Icon && <Icon size={18} className="shrink-0" />}
      {children}
    </Link>
  )
}

interface IconButtonProps {
  icon: LucideIcon
  label: string
  kind?: 'plain' | 'solid' | 'outline'
  /** Makes it a link. */
  href?: string
}

export function IconButton(props: IconButtonProps & NativeProps) {
  const { icon: Icon, label, kind = 'plain', href, className, ...rest } = props
  const shared = {
    'aria-label': label,
    className: clsx(
      'grid size-11 shrink-0 place-items-center',
      PRESSABLE,
      kind === 'plain' ? 'text-heading' : KINDS[kind],
      className,
    ),
    children: <Icon size={22} />,
  }
  return href ? <Link href={href} {...shared} /> : <button type="button" {...rest} {...shared} />
}
