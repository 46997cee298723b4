import { DEFAULT_AREAS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { backUp } from './simulation/backup';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import type { Device } from './support/device';
import { expectScore, expectStreak } from './support/home';
import { expect, test, TODAY } from './support/test';

const setOffline = (device: Device, offline = true) => device.page.context().setOffline(offline);
const listed = (member, path) => async () => (await member.get(path)).body.items;

/** Once Home shows the account, so that it can then go offline. */
async function signedIn(device: Device, member): Promise<Device> {
  await device.signIn(member);
  await expect(device.page.getByRole('group', { name: /^Streak/ })).toBeVisible();
  return device;
}

async function rewordRule(device: Device, from: string, to: string) {
  await device.tap(from);
  await device.page.getByRole('textbox', { name: 'Rule' }).fill(to);
  await device.tap('Save');
  await expect(device.button(to)).toBeVisible();
}

async function openAreas(device: Device) {
  await device.openFromMenu('Areas');
  await expect(device.button(/Sleep/).first()).toBeVisible();
}

test('case 16: a write whose reply is lost is sent again and makes one record', async ({
  device,
  page,
}) => {
  const member = await device.start();
  await page.route('**/sync/push', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  const sentAgain = page.waitForResponse('**/sync/push');
  await device.checkIn(7, ['Ran 5 km']);
  await sentAgain;
  await device.tap('Menu');
  await expect(device.button('Synced')).toBeVisible();
  const { items } = (await member.post('/sync/pull', {})).body;
  expect(items.filter(({ record }) => record.wins)).toMatchObject([
    { kind: 'checkIns', record: { wins: ['Ran 5 km'] } },
  ]);
});

test('case 17 and case 23: the later edit stands, whichever arrives last and however fast a clock is', async ({
  device,
  newDevice,
  server,
}) => {
  const member = await device.start({ rules: 1 }, '/rules');
  const tablet = await signedIn(await newDevice(), member);
  await tablet.openFromMenu('Rules & Triggers');

  await setOffline(device);
  await rewordRule(device, 'No phone in bed', 'Edited at 20:00');
  for (const each of [device, tablet]) await each.setTime(`${TODAY}T21:00:00Z`);
  await rewordRule(tablet, 'No phone in bed', 'Edited at 21:00');
  await expect.poll(listed(member, '/rules')).toMatchObject([{ text: 'Edited at 21:00' }]);
  await setOffline(device, false);
  await expect(device.button('Edited at 21:00')).toBeVisible();

  await setOffline(tablet);
  await device.page.clock.setSystemTime(server.stamp(3 * 3_600_000));
  await rewordRule(device, 'Edited at 21:00', 'By a fast clock');
  await expect.poll(listed(member, '/rules')).toMatchObject([{ text: 'By a fast clock' }]);
  await rewordRule(tablet, 'Edited at 21:00', 'A moment later');
  await setOffline(tablet, false);
  await expect.poll(listed(member, '/rules')).toMatchObject([{ text: 'A moment later' }]);
  await device.comeToForeground();
  await expect(device.button('A moment later')).toBeVisible();
});

test('case 18: an area deleted elsewhere stays deleted, and an offline check-in keeps its score', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start();
  await openAreas(device);
  await setOffline(device);
  const wealth = (await listed(member, '/areas')()).find(({ name }) => name === 'Wealth');
  await member.put(`/areas/${wealth.id}`, { ...wealth, deletedAt: server.stamp() });

  await device.tap(/^Wealth/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Money');
  await device.tap('Save');
  await device.tap('Back');
  await device.checkIn(7);
  await setOffline(device, false);

  await expect.poll(listed(member, '/checkins')).toHaveLength(1);
  const [{ scores }] = await listed(member, '/checkins')();
  expect(scores).toContainEqual(expect.objectContaining({ areaId: wealth.id, score: 7 }));
  expect(await listed(member, '/areas')()).toHaveLength(DEFAULT_AREAS.length - 1);
  await openAreas(device);
  await expect(device.button(/^Money/)).toBeHidden();
});

test('case 22: of two tenth areas one is archived with an explanation, and sync goes on', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ areas: 9 });
  await openAreas(device);
  await setOffline(device);
  const other = { name: 'Music', target: 7, weight: 1, updatedAt: server.stamp() };
  await member.put(`/areas/${randomUUID()}`, other);
  await device.tap('Add an area');
  await page.getByRole('textbox', { name: 'Name' }).fill('Garden');
  await device.tap('Save');
  await device.tap('Back');
  await device.checkIn(7);
  await setOffline(device, false);

  await expect(device.button(/“Garden” was archived/)).toBeVisible();
  await expect(page).toHaveURL('/');
  const garden = (await listed(member, '/areas')()).find(({ name }) => name === 'Garden');
  expect(garden.archived).toBe(true);
  const [{ scores }] = await listed(member, '/checkins')();
  expect(scores).toContainEqual(expect.objectContaining({ areaId: garden.id, score: 7 }));

  await device.tap(/“Garden” was archived/);
  await device.tap('Keep archived');
  await expect
    .poll(listed(member, '/areas'))
    .toContainEqual(
      expect.objectContaining({ id: garden.id, archived: true, archivedOverLimit: false }),
    );
});

test('case 24 and case 25: wins replaced unseen can be brought back, and a tick made elsewhere stays', async ({
  device: phone,
  newDevice,
  page,
}) => {
  const wins = ['Ran 5 km', 'Called Mum', 'Cooked'];
  const member = await phone.start({ tasks: 1 });
  const tablet = await signedIn(await newDevice(), member);
  await setOffline(tablet);
  const task = { name: 'Read 20 pages' };
  await page.getByRole('checkbox', task).tap();
  await expect.poll(listed(member, '/task-completions')).toMatchObject([{ done: true }]);
  await setOffline(phone);
  await phone.checkIn(7, wins);

  for (const each of [phone, tablet]) await each.setTime(`${TODAY}T22:00:00Z`);
  await tablet.checkIn(0);
  await setOffline(tablet, false);
  await expect(tablet.page.getByRole('checkbox', task)).toBeChecked();
  await expect.poll(listed(member, '/checkins')).toHaveLength(1);
  await setOffline(phone, false);
  await expectScore(page, '0.0');
  expect(await listed(member, '/task-completions')()).toMatchObject([{ done: true }]);

  await page.goto(`/history/${TODAY}`);
  await phone.tap('Bring back wins and mistakes');
  await expect.poll(listed(member, '/checkins')).toMatchObject([{ overallScore: 0, wins }]);
});

test('case 26: newer records return to a server that was restored from a backup', async ({
  device,
  server,
}) => {
  const member = await device.start({ days: 3, until: '2027-01-05' });
  const restore = await backUp(server, member.id);
  await device.checkIn(7, ['After the backup']);
  await expect.poll(listed(member, '/checkins')).toHaveLength(4);
  await device.tap('Menu');
  await expect(device.button('Synced')).toBeVisible();
  await restore();
  await device.comeToForeground();
  await expect
    .poll(listed(member, '/checkins'))
    .toMatchObject([{ wins: ['After the backup'] }, {}, {}, {}]);
});

test('a new device shows Home from the first page, with a spinner while history is slow', async ({
  device,
  page,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/sync/pull', async (route) => {
    if (route.request().postDataJSON().cursor) await released;
    await route.continue();
  });
  await device.start({ days: 450 });
  await expect(device.button('Edit check-in')).toBeVisible();
  const spinner = page.getByRole('progressbar', { name: 'Syncing…' });
  await expect(spinner).toBeVisible();
  release();
  await expectStreak(page, 450);
  await expect(spinner).toBeHidden();
});

test('a check-in dated by a wrong clock is listed, and can be given its day', async ({
  device,
  page,
}) => {
  const member = await device.start({ days: 1, until: '2027-01-05', tasks: 1 });
  await page.clock.setSystemTime('2027-01-10T20:00:00Z');
  await device.comeToForeground();
  await page.getByRole('checkbox', { name: 'Read 20 pages' }).tap();
  await device.checkIn(7, ['Ran 5 km']);
  await device.tap(/1 change wasn't accepted/);
  await expect(device.text(/date may have been wrong/)).toBeVisible();
  await expectAccessible(page);

  await device.tap('Discard');
  await device.tap('Cancel');
  await device.tap('Choose its day');
  await expect(device.button(/Tue 5 Jan 2027.*Has a check-in, which stays/)).toBeVisible();
  await device.tap(/Wed 6 Jan 2027/);
  await expect(device.text('Synced')).toBeVisible();
  expect(await listed(member, '/checkins')()).toMatchObject([
    { date: TODAY, wins: ['Ran 5 km'] },
    { date: '2027-01-05' },
  ]);
  expect((await listed(member, '/task-completions')()).slice(0, 2)).toMatchObject([
    { date: '2027-01-10', done: false },
    { date: TODAY, done: true },
  ]);
});

test('refused edits open no Paywall, block nothing, and can be discarded or tried again', async ({
  device,
  page,
}) => {
  const member = await device.start({ pro: true, rules: 12 }, '/rules');
  const texts = async () => (await listed(member, '/rules')()).map(({ text }) => text);
  await setOffline(device);
  await member.change({ proExpiresAt: null });
  await rewordRule(device, 'Walk after lunch 11', 'To discard');
  await rewordRule(device, 'No coffee after 14:00 12', 'To try again');
  await rewordRule(device, 'No phone in bed', 'Accepted');
  await device.tap('Back');
  await setOffline(device, false);
  await device.tap(/2 changes weren't accepted/);
  await expect(page).toHaveURL('/sync');
  expect(await texts()).toContain('Accepted');
  await expectAccessible(page);

  const button = (card, name) =>
    page.getByRole('group', { name: card }).getByRole('button', { name });
  await button('To discard', 'Discard').tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
  await expect(device.text('To discard')).toBeHidden();
  await button('To try again', 'Try again').tap();
  await expect(device.text("It still wasn't accepted")).toBeVisible();
  await expectToHoldWhenCramped(page);

  await member.change({ proExpiresAt: '2030-01-01T00:00:00.000Z' });
  await button('To try again', 'Try again').tap();
  await expect(device.text('Synced')).toBeVisible();
  expect(await texts()).toEqual(expect.arrayContaining(['To try again', 'Walk after lunch 11']));
});
