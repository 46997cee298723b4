import { lastDates } from '@habit/core';
import { readFileSync } from 'node:fs';
import { Device } from './support/device';
import { expectScore, expectStreak } from './support/home';
import { damageStored, fillDisk } from './support/stored';
import { expect, test, TODAY } from './support/test';

const checkIns = (member) => async () => (await member.get('/checkins')).body.items;
const firstWin = (page) => page.getByRole('textbox', { name: 'Win 1' });

test('acceptance 7: a check-in made offline is saved, and reaches the server on reconnecting', async ({
  context,
  device,
  page,
}) => {
  const member = await device.start();
  await context.setOffline(true);
  await device.checkIn(7);
  await expectScore(page, '96.9');
  await device.tap('Saved on this device');
  await expect(device.text('1 change is on this device only.')).toBeVisible();
  expect(await checkIns(member)()).toEqual([]);
  await context.setOffline(false);
  await expect(device.text('Synced')).toBeVisible();
  expect(await checkIns(member)()).toMatchObject([{ date: TODAY, overallScore: 96.9 }]);
});

test('a full disk says so and keeps the form', async ({ device, page }) => {
  const member = await device.start({}, '/check-in');
  const message = device.text(/couldn't save that. Free up some space/);
  await device.scoreAll(7);
  await device.chooseMood('Good');
  const makeRoom = await fillDisk(page);
  await firstWin(page).fill('Typed on a full disk');
  await expect(message).toHaveCount(1);
  await expect(message).toBeHidden();
  await device.tap('Save');
  await expect(message).toBeVisible();
  await expect(firstWin(page)).toHaveValue('Typed on a full disk');

  await makeRoom();
  await device.tap('Save');
  await expect.poll(checkIns(member)).toMatchObject([{ wins: ['Typed on a full disk'] }]);
  expect(device.problems.splice(0).filter((line) => !line.includes('disk is full'))).toEqual([]);
});

test('damaged values are set aside, the rest is kept, and the records come back', async ({
  device,
  page,
}) => {
  const member = await device.start({ days: 20, until: '2027-01-05' });
  await page.route('**/api/sync/**', (route) => route.abort());
  await device.checkIn(7, ['Not sent yet']);
  await damageStored(page, /^session$|\/(sync|scores|drafts|areas|checkIns\/2026-12)$/);
  await page.unrouteAll();
  await page.reload();
  await expect(device.text(/couldn't read your sign-in/)).toBeVisible();
  await device.signIn(member);

  await expectStreak(page, 21);
  await expect.poll(checkIns(member)).toHaveLength(21);
  await device.tap(/Some data on this device was damaged/);
  await expect(device.text(/Check-ins, December 2026/)).toBeVisible();
  const download = page.waitForEvent('download');
  await device.tap('Save a copy');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain('Deep Work');
  await device.tap('Dismiss');
  await device.tap('Remove');
  await expect(device.button('Dismiss')).toBeHidden();
  await page.goto('/');
  await expectStreak(page, 21);
  await expect(device.button(/was damaged/)).toBeHidden();
});

test("two tabs keep and show each other's records and drafts", async ({
  context,
  device,
  page,
  server,
}) => {
  await device.start({}, '/rules');
  const other = new Device(await context.newPage(), server);
  await other.page.goto('/rules');
  await expect(other.text('No rules yet')).toBeVisible();
  await context.setOffline(true);
  for (const [index, tab] of [device, other].entries()) {
    await tab.tap('Add a rule');
    await tab.page.getByRole('textbox', { name: 'Rule' }).fill(`From tab ${index}`);
  }
  await Promise.all([device.tap('Save'), other.tap('Save')]);
  for (const tab of [device, other]) {
    await expect(tab.button(/^From tab/)).toHaveCount(2);
    await tab.tap('Back');
    await tab.tap('Check in');
  }

  await firstWin(page).fill('For today');
  await expect(firstWin(other.page)).toHaveValue('For today');
  await other.page.getByRole('radio', { name: /Yesterday/ }).tap();
  await expect(firstWin(other.page)).toHaveValue('');
  await firstWin(other.page).fill('For yesterday');
  await expect(firstWin(page)).toHaveValue('For today');
  await page.getByRole('radio', { name: /Yesterday/ }).tap();
  await expect(firstWin(page)).toHaveValue('For yesterday');
  expect(other.problems).toEqual([]);
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

  test('case 19: ten days offline, reopened each day, all reach the server', async ({
    context,
    device,
    page,
  }) => {
    const member = await device.start({ areas: 1 });
    await installed(page);
    await context.setOffline(true);
    const dates = lastDates('2027-01-15', 10);
    for (const date of dates) {
      await page.goto('about:blank');
      await device.setTime(`${date}T21:00:00Z`);
      await page.goto('/');
      await device.checkIn(7);
    }
    await expectStreak(page, 10);
    await context.setOffline(false);
    await expect.poll(checkIns(member)).toMatchObject(dates.toReversed().map((date) => ({ date })));
  });

  test("it can be installed, opens offline on any path, and leaves the server's pages alone", async ({
    context,
    device,
    page,
  }) => {
    await device.start();
    await installed(page);
    const session = await context.newCDPSession(page);
    const { errors, data } = await session.send('Page.getAppManifest');
    expect(errors).toEqual([]);
    for (const { src } of JSON.parse(data).icons)
      expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
    for (const path of ['/privacy', '/terms', '/api/health'])
      expect((await page.goto(path)).fromServiceWorker(), path).toBe(false);

    await session.send('Network.clearBrowserCache');
    await context.setOffline(true);
    const missing = [];
    page.on('requestfailed', (request) => missing.push(request.url()));
    await page.goto('/areas');
    await expect(device.button(/^Deep Work/)).toBeVisible();
    await page.evaluate(() => Promise.all([...document.fonts].map((font) => font.load())));
    expect(missing.filter((url) => !url.includes('/api/'))).toEqual([]);
  });
});
