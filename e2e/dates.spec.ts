import { expectScore, expectStreak } from './support/home';
import { expect, test } from './support/test';

const savedDates = (member) => async () =>
  (await member.get('/checkins')).body.items.map(({ date }) => date);

test('acceptance 4, case 7: the streak counts, resets on a missed day, and is repaired', async ({
  device,
  page,
}) => {
  await device.setTime('2027-01-01T20:00:00Z');
  await device.start();
  for (const day of [1, 2, 3]) {
    await device.moveTo(`2027-01-0${day}T21:00:00Z`);
    await device.checkIn(7);
  }
  await page.reload();
  await expectStreak(page, 3);
  await device.moveTo('2027-01-04T12:00:00Z');
  await expect(device.text('Not checked in')).toBeVisible();
  await expectStreak(page, 3);

  await device.moveTo('2027-01-05T12:00:00Z');
  await expectStreak(page, 0);
  await expect(page.getByRole('group', { name: 'Best streak, 3, days' })).toBeVisible();
  await device.tap(/Yesterday is missing. Fill it in to keep a streak of 4 days/);
  await device.tap('Same as last time');
  await device.chooseMood('Good');
  await device.tap('Save');
  await expectStreak(page, 4);
});

test('case 1: a check-in at 20:25 in New York has that date', async ({ newDevice }) => {
  const device = await newDevice({ timezoneId: 'America/New_York' });
  await device.setTime('2027-01-07T01:25:00Z');
  const member = await device.start();
  await device.checkIn(7);
  await expect.poll(savedDates(member)).toEqual(['2027-01-06']);
  expect((await member.get('/me')).body.timezone).toBe('America/New_York');
});

test("case 2: a check-in from Singapore is today's in Los Angeles on the same date", async ({
  newDevice,
}) => {
  const singapore = await newDevice({ timezoneId: 'Asia/Singapore' });
  await singapore.setTime('2027-04-12T07:00:00+08:00');
  const member = await singapore.start();
  await singapore.checkIn(5);
  await expect.poll(savedDates(member)).toEqual(['2027-04-12']);

  const losAngeles = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await losAngeles.signIn(member);
  await expect(losAngeles.text('Sunday 11 April')).toBeVisible();
  await expectStreak(losAngeles.page, 0);
  await losAngeles.moveTo('2027-04-12T09:00:00-07:00');
  await expectScore(losAngeles.page, '69.2');
  await expectStreak(losAngeles.page, 1);
});

test('cases 3 and 4: the night after a 23-hour day in Berlin', async ({ newDevice }) => {
  const device = await newDevice({ timezoneId: 'Europe/Berlin' });
  const { page } = device;
  await device.setTime('2027-03-29T00:30:00+02:00');
  const member = await device.start({ tasks: 1, days: 3, missed: 1 });
  await expect(device.text("Yesterday's tasks")).toBeVisible();
  await page.getByRole('checkbox', { name: 'Read 20 pages' }).tap();
  await device.tap('Check in');
  await expect(page.getByRole('checkbox', { name: 'Read 20 pages' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Yesterday · Sun 28 Mar' })).toBeChecked();
  await device.scoreAll(5);
  await device.chooseMood('Good');
  await device.tap('Save');
  await expectScore(page, '69.2', 'Yesterday');

  await device.tap('Edit check-in');
  await expect(page.getByRole('radio', { name: 'Yesterday · Sun 28 Mar' })).toBeChecked();
  await device.setSlider('Sleep', 8);
  await device.tap('Save');
  await expectScore(page, '78.6', 'Yesterday');

  await device.moveTo('2027-03-29T04:00:00+02:00');
  await expect(device.text('Not checked in')).toBeVisible();
  await device.checkIn(7);
  await expectStreak(page, 2);
  await expect.poll(savedDates(member)).toEqual(['2027-03-29', '2027-03-28']);
});

test("case 5: coming back the next day shows that day's tasks", async ({ device, page }) => {
  await device.start({ tasks: 2 });
  await device.checkIn(7);
  await expect(page.getByRole('checkbox')).toHaveText([/Read 20 pages/, /Strength training/]);
  await device.moveTo('2027-01-07T08:00:00Z');
  await expect(device.text('Not checked in')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/Read 20 pages/]);
});

test('case 6: a form opened at 23:58 and saved at 00:02 keeps its date', async ({
  device,
  page,
}) => {
  await device.setTime('2027-01-06T23:58:00Z');
  const member = await device.start();
  await device.tap('Check in');
  await device.scoreAll(5);
  await device.moveTo('2027-01-07T00:02:00Z');
  await device.chooseMood('Good');
  await device.tap('Save');
  await expectScore(page, '69.2', 'Yesterday');
  await expect.poll(savedDates(member)).toEqual(['2027-01-06']);
});

test('today moves on at midnight while the app is open', async ({ device, page }) => {
  await page.clock.install({ time: '2027-01-06T23:50:00Z' });
  await device.start();
  await expect(device.text('Wednesday 6 January')).toBeVisible();
  await page.clock.fastForward('10:00');
  await expect(device.text('Thursday 7 January')).toBeVisible();
});
