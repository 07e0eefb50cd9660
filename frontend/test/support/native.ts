/** Stand-ins for native code, in every test. A test file may replace any of them with its own. */
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('expo-video', () => ({}))
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }))
jest.mock('expo-file-system', () => require('./fileSystem'))
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock('expo-image-manipulator', () => {
  const smallImage = { width: 640, height: 480, release() {} }
  const context = { renderAsync: async () => smallImage, release() {} }
  return { ImageManipulator: { manipulate: () => context } }
})
jest.mock('expo-secure-store', () => {
  const items = new Map()
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  }
})
jest.mock('expo-notifications', () => require('./notifications'))
// Slow to load, and idle without a DSN.
jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }))
// Without sizes, a list would draw every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height })
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(800),
    measureFirstChildLayout: box(800),
    measureItemLayout: box(60),
  }
})
