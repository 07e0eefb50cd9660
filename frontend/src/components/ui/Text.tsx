import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native'
import { cn } from '@/theme'

const VARIANTS = {
  display: 'font-heading text-display text-heading tracking-tight',
  title: 'font-heading text-title text-heading',
  section: 'font-heading text-section text-heading',
  subtitle: 'font-title text-subtitle text-heading',
  body: 'font-body text-base text-body',
  small: 'font-body text-small text-body',
  caption: 'font-body text-caption text-muted',
  label: 'font-title text-label uppercase tracking-label text-muted',
  figure: 'font-figure text-figure text-heading',
  mono: 'font-mono text-mono text-body',
}

const TONES = {
  heading: 'text-heading',
  body: 'text-body',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  caution: 'text-caution',
  bad: 'text-bad',
  'on-accent': 'text-on-accent',
  'on-scrim': 'text-on-scrim',
}

/** A phone's layout, also in a browser: text shrinks only when asked to, and then breaks long words. */
const FITS = 'min-w-0 max-w-full shrink-0'

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  tone?: keyof typeof TONES
  /** The heavier weight of body, small and caption text. */
  strong?: boolean
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3
}

export function Text({ variant = 'body', tone, strong, heading, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      className={cn(
        FITS,
        VARIANTS[variant],
        strong && 'font-strong',
        tone && TONES[tone],
        className,
      )}
      {...props}
    />
  )
}
