import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { Text } from '@/components/ui'
import { useColors } from '@/theme'
import mark from '@/theme/mark.json'

export function Brand() {
  const { accent } = useColors()
  return (
    <View className="flex-row items-center gap-2.5">
      <View aria-hidden>
        <Svg width={36} height={36} viewBox={`0 0 ${mark.size} ${mark.size}`}>
          <Path d={mark.path} fill={accent} fillRule="evenodd" />
        </Svg>
      </View>
      <Text variant="title" heading={1}>
        Off Market
      </Text>
    </View>
  )
}
