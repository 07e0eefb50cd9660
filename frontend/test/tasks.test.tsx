/** Tasks and their reminders in the phone app, against the real server. */
import { listTasks, putTask } from '@offmarket/shared/api/tasks'
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { randomUUID } from 'node:crypto'
import { Linking, Platform } from 'react-native'
import { currentPath, fill, openApp, press, signIn } from './support/app'
import { become } from './support/appState'
import { phone } from './support/notifications'
import { onServer } from './support/server'

const HOUR = 3_600_000
const NOW = Date.now()
const inHours = (hours) => new Date(NOW + hours * HOUR)

const call = (...args) => require('@/services/api').api.call(...args)
const savedTasks = async () => (await call(listTasks)).items
const pending = () => [...phone.pending.values()].sort((a, b) => a.trigger.date - b.trigger.date)
const expectPendingAt = (...hours) =>
  waitFor(() => expect(pending().map(({ trigger }) => (trigger.date - NOW) / HOUR)).toEqual(hours))

async function openTasks() {
  const seller = await onServer('sellerWithListing')
  const app = openApp('/tasks')
  await signIn(seller)
  await screen.findByText('No tasks yet')
  return { seller, app }
}

/** As another of the seller's devices would. */
async function addElsewhere(title, hours) {
  const body = { title, remindAt: inHours(hours).toISOString() }
  return call(putTask, { params: { id: randomUUID() }, body })
}

async function chooseReminder(date) {
  if (Platform.OS === 'android') {
    jest.mocked(DateTimePickerAndroid.open).mockImplementation((o) => o.onValueChange({}, date))
    return press('Reminder')
  }
  if (screen.queryByRole('button', { name: 'Reminder' })) await press('Reminder')
  await act(async () => fireEvent(screen.getByLabelText('Reminder'), 'valueChange', {}, date))
}

afterEach(() => void (phone.permission = 'granted'))

test('a reminder that was moved, and whose task was then completed, never fires', async () => {
  phone.permission = 'undetermined'
  await openTasks()
  await press('New task')
  await fill({ Title: 'Call the inspector' })
  await chooseReminder(inHours(1))
  expect(phone.permission).toBe('undetermined')
  await press('Save task')
  await expectPendingAt(1)
  expect(phone.channels.has(pending()[0].trigger.channelId)).toBe(Platform.OS === 'android')
  expect(await phone.handler.handleNotification()).toMatchObject({ shouldShowBanner: true })

  await press('Call the inspector')
  await chooseReminder(inHours(2))
  await press('Save task')
  await expectPendingAt(2)

  const buzz = jest.spyOn(require('@/services/haptics').haptics, 'success')
  await press('Done: Call the inspector', 'checkbox')
  expect(buzz).toHaveBeenCalledTimes(1)
  await expectPendingAt()
  await press('Undo')
  await expectPendingAt(2)

  await press('Call the inspector')
  await press('Delete task')
  await expectPendingAt()
  await waitFor(async () => expect(await savedTasks()).toEqual([]))
})

test('of eighty reminders the soonest 64 are scheduled, and the rest as room frees', async () => {
  await openTasks()
  const hours = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => from + at)
  await Promise.all(hours(1, 80).map((hour) => addElsewhere(`Task ${hour}`, hour)))
  await expectPendingAt(...hours(1, 64))

  const clock = jest.spyOn(Date, 'now').mockReturnValue(NOW + HOUR)
  phone.deliver(pending()[0].identifier)
  await expectPendingAt(...hours(2, 65)).finally(() => clock.mockRestore())
})

test('reminders obey the switch, leave with the sign-in and return with it', async () => {
  const { seller } = await openTasks()
  await addElsewhere('Order the survey', 3)
  await expectPendingAt(3)
  const setSwitch = (on) =>
    act(async () => fireEvent(await screen.findByLabelText('Task reminders'), 'valueChange', on))

  await act(async () => require('expo-router').router.push('/settings'))
  await screen.findByLabelText('Task reminders')
  await setSwitch(false)
  await expectPendingAt()
  await setSwitch(true)
  await expectPendingAt(3)

  await press('Sign out')
  await expectPendingAt()
  await signIn(seller)
  await expectPendingAt(3)
})

if (Platform.OS === 'android') {
  test('from Android 14 Settings leads to exact alarms, which then hold for earlier reminders', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34)
    await openTasks()
    await addElsewhere('Order the survey', 3)
    await expectPendingAt(3)
    expect([...phone.alarms.values()]).toEqual([{ exact: false }])

    jest.mocked(Linking.sendIntent).mockResolvedValue()
    await act(async () => require('expo-router').router.push('/settings'))
    await press('On-time reminders').finally(() => version.mockRestore())
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    act(() => become('background'))
    phone.exactAlarms = true
    act(() => become('active'))
    await waitFor(() => expect([...phone.alarms.values()]).toEqual([{ exact: true }]))
  })
}

test('a tap opens its task, also the tap that starts the app', async () => {
  const { app } = await openTasks()
  const [first, second] = [await addElsewhere('Sign', 1), await addElsewhere('Close', 2)]
  await expectPendingAt(1, 2)
  const [one, two] = pending().map(({ identifier }) => identifier)

  await act(async () => [phone.deliver(one), phone.tap(one)])
  await waitFor(() => expect(currentPath()).toBe(`/task/${first.id}`))

  app.unmount()
  phone.deliver(two)
  phone.tap(two)
  require('@/services/session').useSession.setState({ status: 'loading', accountId: null })
  openApp('/')
  await screen.findByRole('heading', { name: 'Close' })
  expect(currentPath()).toBe(`/task/${second.id}`)
  await press('Back')
  await screen.findByText('Brick ranch')
})
