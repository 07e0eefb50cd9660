import type { Scheme } from '@offmarket/shared/design/colors'
import { useColorScheme } from 'react-native'

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light')
