/** The phones' side of sharing: React Native's own Share, down to the native module that it calls. */
import type { Invite } from '@offmarket/shared/api/invites'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { SafeAreaInsetsContext } from 'react-native-safe-area-context'
import Svg from 'react-native-svg'
import { QrSheet } from '@/features/invites/QrSheet'
import { ShareButtons } from '@/features/invites/sharing'

const mockOpenSheet = jest.fn()
const mockDrawPicture = jest.fn()

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: async (content) => mockOpenSheet(content) },
}))
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  __esModule: true,
  default: { showShareActionSheetWithOptions: (content) => mockOpenSheet(content) },
}))
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  __esModule: true,
  default: { toDataURL: (_view, size) => mockDrawPicture(size) },
}))

const url = 'https://deals.example.com/i/0123456789abcdef0123456789abcdef'

function pressShare(state: Invite['state']) {
  mockOpenSheet.mockClear()
  const sharing = { reach: { data: { listing: null } }, message: 'Have a look: ' }
  render(<ShareButtons invite={{ url, state } as Invite} sharing={sharing as never} />)
  fireEvent.press(screen.getByRole('button', { name: 'Share' }))
}

// Android's sheet is given only the message, so a link passed as `url` would be lost there.
test(`sharing a link on ${Platform.OS} opens the share sheet with the URL`, () => {
  pressShare('live')
  expect(mockOpenSheet.mock.calls).toMatchObject([[{ message: `Have a look:\n${url}` }]])
})

test('a link that takes nobody new cannot be shared', () => {
  pressShare('expired')
  expect(mockOpenSheet).not.toHaveBeenCalled()
})

test('the QR code fills the picture that is saved', () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <QrSheet url={url} onClose={() => {}} />
    </SafeAreaInsetsContext>,
  )
  fireEvent.press(screen.getByRole('button', { name: 'Save image' }))
  const { width, height } = screen.getByLabelText('QR code of the link').findByType(Svg).props
  // Android scales the drawing to the picture. iOS draws it at the view's size.
  const filled = Platform.OS === 'ios' ? { width, height } : { width: 1056, height: 1056 }
  expect(mockDrawPicture.mock.calls).toEqual([[filled]])
})
