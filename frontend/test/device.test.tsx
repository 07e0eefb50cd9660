/** Where the app makes up for how iOS or Android behaves. */
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { useState } from 'react'
import { AppState, Modal, Platform } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import { Button, Sheet, TextField } from '@/components/ui'
import { vault } from '@/services/session/vault'

test('a sign-in lasts through a restart, and not through a reinstall that spares the Keychain', async () => {
  await vault.write('tokens')
  await vault.load()
  expect(vault.read()).toBe('tokens')
  await AsyncStorage.clear()
  await vault.load()
  expect(vault.read()).toBeNull()
})

test('the network is read again when the app comes to the front', () => {
  const become = (state) =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state))
  become('background')
  jest.mocked(NetInfo.refresh).mockClear()
  become('active')
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1)
})

test('a sheet opens another that takes typing, and on iOS they share one modal', () => {
  function Sheets() {
    const [note, setNote] = useState<string>()
    return (
      <Sheet title="Outer" onClose={() => {}}>
        <Button label="Open" onPress={() => setNote('')} />
        <Sheet title="Inner" visible={note !== undefined} onClose={() => {}}>
          <TextField label="Note" value={note} onChangeText={setNote} />
          <Button label="Done" onPress={() => setNote(undefined)} />
        </Sheet>
      </Sheet>
    )
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheets />
    </SafeAreaInsetsContext>,
  )
  fireEvent.press(screen.getByText('Open'))
  const field = screen.getByLabelText('Note')
  fireEvent.changeText(field, 'Pays cash')
  expect(screen.getByDisplayValue('Pays cash')).toBe(field)
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2)

  fireEvent.press(screen.getByText('Done'))
  expect(screen.queryByText('Inner')).toBeNull()
  expect(screen.getByText('Outer')).toBeOnTheScreen()
})
