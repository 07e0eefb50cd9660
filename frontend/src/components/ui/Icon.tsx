import { View } from 'react-native'
import { cn, TONE_TINTS, useColors, type ColorToken, type Tone } from '@/theme'
import * as icons from './icons'

export type IconName = keyof typeof icons

interface IconProps {
  name: IconName
  size?: number
  tone?: ColorToken
  filled?: boolean
}

/** Decoration: whatever holds it carries the label. */
export function Icon({ name, size = 20, tone = 'muted', filled }: IconProps) {
  const Drawing = icons[name]
  const color = useColors()[tone]
  return (
    <View aria-hidden>
      <Drawing size={size} color={color} fill={filled ? color : 'none'} strokeWidth={1.9} />
    </View>
  )
}

interface IconTileProps {
  name: IconName
  tone?: Tone
  size?: number
}

export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps) {
  return (
    <View
      className={cn('items-center justify-center', TONE_TINTS[tone])}
      style={{ width: size, height: size, borderRadius: size * 0.28 }}
    >
      <Icon name={name} tone={tone} size={Math.round(size * 0.48)} />
    </View>
  )
}
