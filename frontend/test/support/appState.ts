import { AppState, type AppStateStatus } from 'react-native'

/** Moves the app to the front or the back. */
export function become(state: AppStateStatus) {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (event === 'change') listener(state)
  }
}
