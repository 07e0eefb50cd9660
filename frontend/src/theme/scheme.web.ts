import type { Scheme } from '@offmarket/shared/design/colors'
import { create } from 'zustand'

// react-native-web keeps a copy of the scheme in each component, and some miss a change.
const prefersDark = window.matchMedia('(prefers-color-scheme: dark)')
const useDark = create(() => prefersDark.matches)
prefersDark.addEventListener('change', ({ matches }) => useDark.setState(matches))

export const useScheme = (): Scheme => (useDark() ? 'dark' : 'light')
