import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Badge } from './badges'
import { Icon, type IconName } from './Icon'
import { Text } from './Text'

export interface TabItem {
  name: string
  label: string
  icon: IconName
  badge?: number
  badgeLabel?: string
}

interface TabBarProps {
  tabs: TabItem[]
  current: string | undefined
  onSelect: (name: string) => void
}

export function TabBar({ tabs, current, onSelect }: TabBarProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="border-t border-divider bg-card" style={{ paddingBottom: bottom }}>
      <View role="tablist" className="w-full max-w-column flex-row self-center">
        {tabs.map(({ name, label, icon, badge = 0, badgeLabel = 'unread' }) => {
          const tone = name === current ? 'accent' : 'muted'
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={name === current}
              aria-label={badge > 0 ? `${label}, ${badge} ${badgeLabel}` : label}
              onPress={() => onSelect(name)}
              className="min-h-[58px] flex-1 items-center justify-center gap-1 py-2 active:opacity-60"
            >
              <View>
                <Icon name={icon} tone={tone} size={22} />
                <View aria-hidden className="absolute -top-1.5 left-3.5 w-9 flex-row">
                  <Badge count={badge} className="min-h-[18px] min-w-[18px] px-1" />
                </View>
              </View>
              <Text
                variant="label"
                tone={tone}
                maxFontSizeMultiplier={1.4}
                className="normal-case tracking-normal"
              >
                {label}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
