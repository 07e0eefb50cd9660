import { View } from 'react-native'
import { useOnline } from '@/services/network'
import { Icon } from './Icon'
import { Text } from './Text'

export function OfflineBanner({ message = 'Showing what is saved on this device.' }) {
  if (useOnline()) return null
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-star/15 px-4 py-2">
      <Icon name="wifiOff" tone="caution" size={15} />
      <Text variant="caption" tone="caution" strong className="shrink">
        You're offline. {message}
      </Text>
    </View>
  )
}
