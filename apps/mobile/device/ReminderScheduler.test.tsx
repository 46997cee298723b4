import { DEFAULT_AREAS, PROFILE_ID } from '@habit/core';
import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { readDay, useDay } from '@/data/today';
import { useReminders } from '@/features/reminders/use-reminders';
import { comeToForeground } from '@/testing/foreground';
import { renderWithStore } from '@/testing/render';
import { reminderScheduler } from './ReminderScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/src/Notifications.types'),
  ...jest.requireActual('expo-notifications/src/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const BERLIN = '+01:00';
const TOKYO = '+09:00';

/** The phone's side, as Android does it: a trigger becomes an alarm in the zone that the system is in then. */
let phone;

function nextRing({ type, month, day, hour, minute }) {
  expect(type).toBe('yearly');
  const inYear = (year) =>
    Date.parse(
      new Date(Date.UTC(year, month, day, hour, minute)).toISOString().replace('Z', phone.zone),
    );
  return [2027, 2028].map(inYear).find((instant) => instant > Date.now());
}

const rings = () => phone.alarms.toSorted((a, b) => a.at - b.at);
const expectNextRing = (instant, date) =>
  waitFor(() => expect(rings()[0]).toEqual({ at: Date.parse(instant), date }));

function Reminders() {
  useReminders();
  return null;
}

const startWithReminderAt = (reminderTime) =>
  renderWithStore(<Reminders />, {
    records: [{ kind: 'profiles', id: PROFILE_ID, fields: { remindersOn: true, reminderTime } }],
  });

const checkIn = (store, date) =>
  act(() =>
    store.write({
      kind: 'checkIns',
      id: date,
      fields: {
        mood: 3,
        scores: [{ areaId: DEFAULT_AREAS[0].id, score: 5, target: 7, weight: 1 }],
      },
    }),
  );

beforeEach(() => {
  phone = { zone: BERLIN, alarms: [], channel: null };
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(`2027-01-06T19:00${BERLIN}`));
  useDay.setState(readDay());
  const permission = async () => ({ granted: Platform.OS === 'ios' || phone.channel !== null });
  Notifications.getPermissionsAsync.mockImplementation(permission);
  Notifications.requestPermissionsAsync.mockImplementation(permission);
  Notifications.setNotificationChannelAsync.mockImplementation(
    async (_, channel) => (phone.channel ??= channel),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(
    async () => (phone.alarms = []),
  );
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ trigger, content }) =>
    phone.alarms.push({ at: nextRing(trigger), date: content.data.date }),
  );
});

test('case 27: after a check-in at 19:00 the 21:00 reminder is silent today and rings tomorrow', async () => {
  const store = await startWithReminderAt('21:00');
  await expectNextRing(`2027-01-06T21:00${BERLIN}`, '2027-01-06');
  await checkIn(store, '2027-01-06');
  await expectNextRing(`2027-01-07T21:00${BERLIN}`, '2027-01-07');
});

test('case 28: after flying from Berlin to Tokyo and opening the app, it rings at 21:00 in Tokyo', async () => {
  await startWithReminderAt('21:00');
  await expectNextRing(`2027-01-06T21:00${BERLIN}`, '2027-01-06');
  // JavaScript's own zone stays as it was, as it does on Hermes.
  phone.zone = TOKYO;
  Date.now.mockReturnValue(Date.parse(`2027-01-07T16:00${TOKYO}`));
  await comeToForeground();
  await expectNextRing(`2027-01-07T21:00${TOKYO}`, '2027-01-07');
});

test('a reminder after midnight is about the evening before', async () => {
  const store = await startWithReminderAt('00:30');
  await expectNextRing(`2027-01-07T00:30${BERLIN}`, '2027-01-06');
  await checkIn(store, '2027-01-06');
  await expectNextRing(`2027-01-08T00:30${BERLIN}`, '2027-01-07');
});

test('it rings daily for two months unopened, within the 64 that iOS keeps, and the last call stands', async () => {
  await Promise.all([reminderScheduler.schedule('08:00'), reminderScheduler.schedule('21:00')]);
  expect(rings().length).toBeLessThanOrEqual(64);
  expect(
    rings()
      .slice(0, 60)
      .map(({ at }) => at),
  ).toEqual(
    Array.from(
      { length: 60 },
      (_, day) => Date.parse(`2027-01-06T21:00${BERLIN}`) + day * 86_400_000,
    ),
  );
  await Promise.all([reminderScheduler.schedule('21:00'), reminderScheduler.cancel()]);
  expect(rings()).toEqual([]);
});

test("on Android, turning off the reminder's channel counts as a refusal", async () => {
  phone.channel = { importance: Notifications.AndroidImportance.NONE };
  expect(await reminderScheduler.isAllowed({ ask: false })).toBe(Platform.OS !== 'android');
});

test('the tap that started the app is heard, and then forgotten', () => {
  const content = { data: { date: '2027-01-05' } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content } },
  });
  const heard = jest.fn();
  reminderScheduler.onTap(heard)();
  expect(heard.mock.calls).toEqual([['2027-01-05']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
