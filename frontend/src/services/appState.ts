import { AppState } from 'react-native'
import { create } from 'zustand'

const useForeground = create(() => AppState.currentState !== 'background')

AppState.addEventListener('change', (state) => useForeground.setState(state === 'active'))

export const useAppActive = () => useForeground()

/** Returns the function that stops listening. */
export const onAppActiveChange = (listener: (active: boolean) => void) =>
  useForeground.subscribe(listener)
