import { plainImage } from '@habit/server/testing/images';
import { readFile } from 'node:fs/promises';
import manifest from '../package.json' with { type: 'json' };
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { addGoal, storedKeys } from './support/goals';
import { expect, test } from './support/test';

const photo = await plainImage(200, 100).jpeg().toBuffer();

async function downloaded(device, button) {
  const [download] = await Promise.all([device.page.waitForEvent('download'), device.tap(button)]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test('the display name changes offline, and the version and legal pages are there', async ({
  device,
  page,
  context,
}) => {
  const member = await device.start({}, '/settings');
  await expect(device.text(`Version ${manifest.version}`)).toBeVisible();
  await context.setOffline(true);
  await device.tap(/^Display name/);
  await page.getByRole('textbox', { name: 'Display name' }).fill(' Ada 🇬🇧 ');
  await device.tap('Save');
  await expect(device.text('Ada 🇬🇧')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(async () => (await member.get('/me')).body.displayName).toBe('Ada 🇬🇧');

  const [privacy] = await Promise.all([
    context.waitForEvent('page'),
    page.getByRole('link', { name: 'Privacy policy' }).tap(),
  ]);
  await expect(privacy.getByRole('heading', { level: 1 })).toContainText('Privacy');
  await privacy.close();
  await device.tap('Synced');
  await expect(page).toHaveURL('/sync');
  await device.tap('Back');
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
});

test("an export sends unsent work first, and says so when it can't", async ({
  device,
  context,
}) => {
  await device.start({ pro: true, days: 3 });
  await device.openFromMenu('Goals');
  await context.route('**/api/**', (route) => route.abort());
  await addGoal(device, 'Sail', photo);
  await device.tap('Back');
  await device.openFromMenu('Settings');
  await device.tap(/^Export everything/);
  await expect(device.text('No connection – try again')).toBeInViewport();

  await context.unrouteAll();
  await context.route('**/api/images/*', (route) => route.abort());
  await device.tap(/^Export everything/);
  await expect(device.text(/^1 change or image on this device couldn't be sent/)).toBeVisible();
  expect(JSON.parse((await downloaded(device, 'Export anyway')).text)).toMatchObject({
    goals: [{ title: 'Sail' }],
    images: [],
  });

  await context.unrouteAll();
  const everything = await downloaded(device, /^Export everything/);
  expect(everything.name).toBe('habit-dashboard-2027-01-06.json');
  expect(JSON.parse(everything.text).images).toHaveLength(1);
  const checkIns = await downloaded(device, /^Export check-ins/);
  expect(checkIns.name).toBe('check-ins-2027-01-06.csv');
  expect(checkIns.text).toMatch(/^\uFEFF"Date".*\r\n"2027-01-06"/);
});

test('deleting the account is confirmed, and clears every device', async ({
  device,
  page,
  context,
  newDevice,
}) => {
  const member = await device.start({ pro: true, days: 3 }, '/goals');
  await addGoal(device, 'Sail', photo);
  await expect(device.text('Image not uploaded yet')).toBeHidden();
  const other = await newDevice();
  await other.signIn(member);
  await expect.poll(() => storedKeys(other.page, '/images/')).toHaveLength(1);

  await page.goto('/settings');
  await device.tap('Delete account');
  await expect(device.text(/Cancel it in the App Store or Google Play/)).toBeVisible();
  await expect(device.button('Delete forever')).toBeDisabled();
  await page.getByRole('checkbox', { name: /^I understand/ }).tap();
  await expectAccessible(page);
  await context.setOffline(true);
  await device.tap('Delete forever');
  await expect(device.text('No connection – try again')).toBeVisible();
  await context.setOffline(false);
  await device.tap('Delete forever');
  await expect(device.text(/^This account was deleted/)).toBeVisible();
  expect((await member.get('/me')).body.code).toBe('account_deleted');

  await other.comeToForeground();
  for (const each of [device, other]) {
    await expect(each.button('Sign in')).toBeVisible();
    await expect.poll(() => storedKeys(each.page, member.id)).toEqual([]);
  }
});

test('a setting changed before the first sync keeps the others', async ({
  device,
  page,
  server,
}) => {
  const member = await server.addMember();
  await member.put(`/areas/${crypto.randomUUID()}`, {
    name: 'Sleep',
    target: 7,
    weight: 1,
    order: 0,
    updatedAt: server.stamp(),
  });
  await member.put('/me', { displayName: 'Ada', updatedAt: server.stamp(-1000) });
  await page.route('**/sync/pull', (route) => route.abort());
  await device.signIn(member);
  await device.openFromMenu('Settings');
  await expect(device.text('Ada')).toBeVisible();
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await page.unroute('**/sync/pull');
  await device.comeToForeground();
  await expect
    .poll(async () => (await member.get('/me')).body)
    .toMatchObject({ displayName: 'Ada', remindersOn: true });
});
