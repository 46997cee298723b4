import { addDays, PROFILE_ID } from '@habit/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { navigationRef } from '@/app/routes';
import { endSession } from '@/data/session';
import { readDay, useDay } from '@/data/today';
import { reminderScheduler as fake } from '@/testing/fake-reminder-scheduler';
import { comeToForeground } from '@/testing/foreground';
import { renderApp, renderWithStore } from '@/testing/render';
import { ReminderSettings } from './ReminderSettings';
import { useReminders } from './use-reminders';

jest.mock('@/device/ReminderScheduler', () =>
  jest.requireActual('@/testing/fake-reminder-scheduler'),
);

const REMINDERS_ON = { kind: 'profiles', id: PROFILE_ID, fields: { remindersOn: true } };
const DENIED = /Notifications are turned off/;

function Settings() {
  useReminders();
  return <ReminderSettings />;
}

const expectLastCall = (...call) => waitFor(() => expect(fake.calls.at(-1)).toEqual(call));
const toggle = () => fireEventAsync.press(screen.getByRole('switch'));

async function pickTime(time) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  if (Platform.OS === 'android')
    await fireEventAsync.press(screen.getByRole('button', { name: /^Reminder time, (9|21):00/ }));
  const picker =
    Platform.OS === 'android'
      ? open.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.timeZoneName).toBe('UTC');
  await act(async () => picker.onValueChange({}, new Date(`2024-01-01T${time}:00Z`)));
}

beforeEach(() => fake.reset());

test('the switch and the time set the reminder, and permission is asked for once', async () => {
  await renderWithStore(<Settings />);
  expect(fake.calls).toEqual([['cancel']]);
  await toggle();
  await expectLastCall('schedule', '21:00', []);
  await pickTime('07:05');
  await expectLastCall('schedule', '07:05', []);
  await toggle();
  await expectLastCall('cancel');
  expect(fake.calls.map(([name]) => name)).toEqual([
    'cancel',
    'ask',
    'schedule',
    'schedule',
    'cancel',
  ]);
});

test('denied permission is explained, and the reminder starts once it is given', async () => {
  fake.allowed = false;
  await renderWithStore(<Settings />);
  await toggle();
  await fireEventAsync.press(await screen.findByText(DENIED));
  expect(Linking.openSettings).toHaveBeenCalled();
  await expectLastCall('cancel');

  fake.allowed = true;
  await comeToForeground();
  await expectLastCall('schedule', '21:00', []);
  expect(screen.queryByText(DENIED)).toBeNull();
});

test('a change of zone while the app is open reschedules at the next look at the clock', async () => {
  await renderWithStore(<Settings />, { records: [REMINDERS_ON] });
  await expectLastCall('schedule', '21:00', []);
  fake.reset();
  const lookAtClock = () => act(async () => useDay.setState({ smallHours: false }));
  await lookAtClock();
  expect(fake.calls).toEqual([]);
  const zone = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ timeZone: 'Pacific/Chatham' });
  await lookAtClock();
  await expectLastCall('schedule', '21:00', []);
  zone.mockRestore();
});

test('closing the app keeps the reminders, and signing out cancels them', async () => {
  await renderWithStore(<Settings />, { records: [REMINDERS_ON] });
  await expectLastCall('schedule', '21:00', []);
  await screen.unmountAsync();
  expect(fake.calls).not.toContainEqual(['cancel']);

  await renderWithStore(<Settings />, { records: [REMINDERS_ON] });
  await act(() => endSession('keep'));
  await screen.unmountAsync();
  await expectLastCall('cancel');
});

test("a tap opens that day's check-in, from a cold start and while the app runs", async () => {
  const { today } = readDay();
  const expectCheckIn = (date) =>
    waitFor(() =>
      expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'CheckIn', params: { date } }),
    );
  fake.tap(addDays(today, -1));
  await renderApp();
  await expectCheckIn(addDays(today, -1));
  await act(async () => fake.tap(today));
  await expectCheckIn(today);
  expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs', 'CheckIn']);
});
