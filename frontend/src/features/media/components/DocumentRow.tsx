import type { Media } from '@offmarket/shared/api/media'
import { fileFacts, fileLabel } from '@offmarket/shared/media/labels'
import type { FileAudience } from '@offmarket/shared/vocabulary'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Icon, IconTile, Text, type IconName } from '@/components/ui'
import type { Tone } from '@/theme'

export const AUDIENCE_LOOKS: Record<FileAudience, { label: string; icon: IconName; tone: Tone }> = {
  audience: { label: 'Everyone who sees the listing', icon: 'users', tone: 'muted' },
  approved: { label: 'Investors you approve', icon: 'userCheck', tone: 'caution' },
  seller: { label: 'Only you', icon: 'lock', tone: 'muted' },
}

export const iconOf = ({ mimeType }: Media): IconName =>
  /spreadsheet|excel|^text\//.test(mimeType)
    ? 'fileSpreadsheet'
    : mimeType.startsWith('image/')
      ? 'image'
      : 'fileText'

interface DocumentRowProps {
  file: Media
  /** What pressing does, for a screen reader: "Open". */
  verb: string
  onPress: () => void
  /** A warning under the row's facts. */
  note?: string
  action?: ReactNode
}

export function DocumentRow({ file, verb, onPress, note, action }: DocumentRowProps) {
  const audience = AUDIENCE_LOOKS[file.audience]
  const facts = `${fileLabel(file)} · ${fileFacts(file)}`
  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        aria-label={`${verb} ${file.fileName}`}
        accessibilityHint={`${facts}. ${audience.label}. ${note ?? ''}`}
        onPress={onPress}
        className="flex-1 flex-row items-center gap-3 py-3 active:opacity-60"
      >
        <IconTile name={iconOf(file)} size={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="subtitle" numberOfLines={2}>
            {file.fileName}
          </Text>
          <Text variant="caption">{facts}</Text>
          <View className="flex-row items-center gap-1.5">
            <Icon name={audience.icon} tone={audience.tone} size={13} />
            <Text variant="caption" tone={audience.tone} className="shrink">
              {audience.label}
            </Text>
          </View>
          {note ? (
            <Text variant="caption" tone="caution">
              {note}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {action}
    </View>
  )
}
