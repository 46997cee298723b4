import { takeMail } from '@habit/server/testing/mailbox';
import { TEST_PASSWORD } from '@habit/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { Device } from './support/device';
import { expect, test, TODAY } from './support/test';

const NEW_PASSWORD = 'a brand new password';
const EXPIRED = /^Your sign-in has expired/;

const newAddress = () => `${randomUUID().slice(0, 8)}@example.com`;
const field = ({ page }, label) => page.getByLabel(label, { exact: true });
const expectWelcome = (device) => expect(device.button('Sign in')).toBeVisible();
const expectHome = ({ page }) => expect(page.getByRole('group', { name: /^Streak/ })).toBeVisible();
const sessionsOf = (server, { id }) =>
  server.context.database.query('select from sessions where user_id = $1', [id]);
const logsIn = async (server, email, password) =>
  (await server.api.post('/auth/login', { email, password })).status === 200;

/** The keys on the device's disk that belong to a user. */
function storedKeysOf({ page }, { id }) {
  return page.evaluate(async (userId) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('habit-dashboard'));
    const keys = await done(database.transaction('values').objectStore('values').getAllKeys());
    return keys.filter((key) => key.includes(userId));
  }, id);
}

async function askForMail(device, server, email) {
  await device.page.goto('/');
  await field(device, 'E-mail').fill(email);
  await device.tap('Forgot password? E-mail me a link');
  await device.tap('E-mail me a link');
  await expect(device.text('Check your e-mail')).toBeVisible();
  return takeMail(server, email);
}

test('a new member signs up, checks in, confirms, and has the same score in a second browser', async ({
  device,
  page,
  server,
  newDevice,
}) => {
  const email = newAddress();
  await page.goto('/');
  await device.tap('Create an account');
  await field(device, 'E-mail').fill(` ${email.toUpperCase()}`);
  await field(device, 'Password').fill(TEST_PASSWORD);
  await field(device, 'Password').press('Enter');
  await device.tap('Start tracking');
  await device.checkIn(5);
  await expect(device.button(/71\.4/).first()).toBeVisible();

  await device.setTime('2027-01-06T21:00:00Z');
  await page.goto((await takeMail(server, email)).link);
  await device.tap('Continue');
  await expect(device.text('Your address is confirmed')).toBeVisible();
  await expect(page).toHaveURL('/');

  const second = await newDevice();
  await second.signIn({ email });
  await expect(second.button(/71\.4/).first()).toBeVisible();
});

test('Welcome says what is wrong, and keeps what was typed', async ({
  device,
  page,
  context,
  server,
}) => {
  const { email } = await server.addMember();
  await page.goto('/');
  await device.tap('Sign in');
  await expect(device.text('Enter an e-mail address, like you@example.com')).toBeVisible();
  await field(device, 'E-mail').fill(email);
  await field(device, 'Password').fill('a guess');
  await device.tap('Sign in');
  await expect(device.text('Wrong e-mail or password')).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(true);
  await device.tap('Sign in');
  await expect(device.text('No connection – try again')).toBeVisible();
  await context.setOffline(false);
  await expect(field(device, 'Password')).toHaveAttribute('type', 'password');
  await device.tap('Show password');
  await expect(field(device, 'Password')).not.toHaveAttribute('type', 'password');
  await expect(field(device, 'Password')).toHaveValue('a guess');

  await device.tap('Create an account');
  await field(device, 'Password').fill('too short');
  await device.tap('Create account');
  await expect(device.text('Use 12 to 128 characters')).toBeVisible();
  await field(device, 'Password').fill(NEW_PASSWORD);
  await device.tap('Create account');
  await expect(device.text('An account already uses this address')).toBeVisible();
  await expectToHoldWhenCramped(page);
});

test('a link signs in once and sets a new password; one for another account asks to sign out', async ({
  device,
  page,
  server,
}) => {
  const [member, other] = [await server.addMember(), await server.addMember()];
  const { link } = await askForMail(device, server, member.email);
  await page.goto(link);
  await expect(device.text(`Sign in as ${member.email}`)).toBeVisible();
  await page.getByRole('checkbox', { name: 'Set a new password too' }).tap();
  await field(device, 'New password').fill(NEW_PASSWORD);
  await expectAccessible(page);
  await device.tap('Continue');
  await expect(device.button('Start tracking')).toBeVisible();
  expect(page.url()).not.toContain('#');
  expect(await logsIn(server, member.email, NEW_PASSWORD)).toBe(true);

  await page.goto(link);
  await expect(device.text('This link no longer works')).toBeVisible();
  await server.api.post('/auth/magic', { email: other.email });
  await page.goto((await takeMail(server, other.email)).link);
  await device.tap('Sign out');
  await device.tap('Continue');
  await expect(device.button('Start tracking')).toBeVisible();
  expect([await sessionsOf(server, member), await sessionsOf(server, other)]).toEqual([[{}], [{}]]);
});

test("an unconfirmed address goes to its owner's fresh account, and the old one is asked for another", async ({
  device,
  page,
  server,
  newDevice,
}) => {
  const member = await device.start({ days: 3 });
  const daysAgo = (days) => server.stamp(-days * 86_400_000);
  await member.change({ emailConfirmed: false, createdAt: daysAgo(8) });
  await device.comeToForeground();
  await expect(device.button(/Confirm in Settings/)).toBeVisible();
  await member.change({ createdAt: daysAgo(11) });
  await device.comeToForeground();
  await expect(device.button(/Confirm in Settings/)).toBeHidden();

  const owner = await newDevice();
  const { code } = await askForMail(owner, server, member.email);
  await field(owner, 'Code').fill('1234');
  await owner.tap('Continue');
  await expect(owner.text('This code is wrong or has expired')).toBeVisible();
  await field(owner, 'Code').fill(code);
  await owner.tap('Continue');
  await field(owner, 'Password').fill('a guess');
  await owner.tap('Continue');
  await expect(owner.text('Wrong password')).toBeVisible();
  await owner.tap('Start a new account instead');
  await owner.tap('Start fresh');
  await expect(owner.button('Start tracking')).toBeVisible();

  await device.comeToForeground();
  await device.tap(/Add an address/);
  await device.tap('Sign out');
  await expect(device.text("You won't be able to sign in again")).toBeVisible();
  await device.tap('Stay signed in');
  const email = newAddress();
  await device.tap('Add an e-mail address');
  await field(device, 'New e-mail').fill(email);
  await device.tap('Send code');
  await field(device, 'Code').fill((await takeMail(server, email)).code);
  await device.tap('Continue');
  await expect(device.text(email)).toBeVisible();
  await expectAccessible(page);
});

test('Settings changes the password, by the old one or by a code, and the device stays signed in', async ({
  device,
  page,
  server,
}) => {
  const { email } = await device.start({}, '/settings');
  await device.tap('Change password');
  await field(device, 'Current password').fill('a guess');
  await field(device, 'New password').fill(NEW_PASSWORD);
  await device.tap('Save');
  await expect(device.text('Wrong password')).toBeVisible();
  await field(device, 'Current password').fill(TEST_PASSWORD);
  await device.tap('Save');
  await expect(device.text('Your password is set')).toBeVisible();
  expect(await logsIn(server, email, NEW_PASSWORD)).toBe(true);

  await page.reload();
  await device.tap('Change password');
  await device.tap('Forgot password? E-mail me a link');
  await expect(device.button('Continue')).toBeInViewport();
  await field(device, 'Code').fill((await takeMail(server, email)).code);
  await field(device, 'New password').fill(TEST_PASSWORD);
  await device.tap('Continue');
  await expect(device.text('Your password is set')).toBeVisible();
  expect(await logsIn(server, email, TEST_PASSWORD)).toBe(true);
  const refreshed = page.waitForResponse('**/auth/refresh');
  await page.reload();
  expect((await refreshed).status()).toBe(200);
});

test('Settings changes the address by a code, and refuses the present one', async ({
  device,
  server,
}) => {
  const member = await device.start({}, '/settings');
  await device.tap(/^Change e-mail/);
  await field(device, 'New e-mail').fill(member.email.toUpperCase());
  await field(device, 'Password').fill(TEST_PASSWORD);
  await device.tap('Send code');
  await expect(device.text('This is already your address')).toBeVisible();
  const email = newAddress();
  await field(device, 'New e-mail').fill(email);
  await device.tap('Send code');
  await field(device, 'Code').fill((await takeMail(server, email)).code);
  await device.tap('Continue');
  await expect(device.button(`Change e-mail ${email}`)).toBeVisible();
  expect(await logsIn(server, email, TEST_PASSWORD)).toBe(true);
});

test('after a pause the token is renewed first, so no request is refused', async ({
  device,
  page,
}) => {
  await device.start();
  const answers = [];
  page.on('response', (response) =>
    answers.push(`${new URL(response.url()).pathname} ${response.status()}`),
  );
  await device.moveTo('2027-01-06T21:00:00Z');
  await expect
    .poll(() => answers)
    .toEqual(expect.arrayContaining(['/api/auth/refresh 200', '/api/sync/pull 200']));
  expect(answers.filter((answer) => answer.endsWith(' 401'))).toEqual([]);
});

test('case 20: a 401 brings one refresh and then Welcome; the offline check-in waits for its own account', async ({
  device,
  page,
  context,
  server,
}) => {
  const member = await device.start();
  const refreshes = [];
  page.on(
    'response',
    (response) => response.url().endsWith('/auth/refresh') && refreshes.push(response.status()),
  );
  // Only the server knows that the token has expired.
  server.setClock('2027-01-06T21:00:00Z');
  await device.comeToForeground();
  await expect.poll(() => refreshes).toEqual([200]);

  await context.setOffline(true);
  await device.checkIn(7, ['Only mine']);
  await server.context.database.query('delete from sessions where user_id = $1', [member.id]);
  await device.setTime('2027-01-06T22:00:00Z');
  await context.setOffline(false);
  await expect(device.text(EXPIRED)).toBeVisible();
  await page.reload();
  await expect(device.text(EXPIRED)).toBeVisible();
  await expect(field(device, 'E-mail')).toHaveValue(member.email);
  expect(refreshes).toEqual([200, 401]);

  const other = await device.start();
  await expect(device.text('Not checked in')).toBeVisible();
  await device.openFromMenu('Settings');
  await device.tap('Sign out');
  await expectWelcome(device);
  await device.signIn(member);
  await expect
    .poll(async () => (await member.get('/checkins')).body.items)
    .toMatchObject([{ date: TODAY, wins: ['Only mine'] }]);
  expect((await other.get('/checkins')).body.items).toEqual([]);
});

test('case 21: signing out warns of unsent work, removes it only after a yes, and holds offline', async ({
  device,
  page,
  context,
  server,
}) => {
  const member = await device.start();
  await context.setOffline(true);
  await device.checkIn(7);
  await device.tap('Edit check-in');
  await device.chooseMood('Okay');
  await device.tap('Back');
  await device.openFromMenu('Settings');
  await device.tap('Sign out');
  await expect(device.text("2 changes haven't been sent")).toBeVisible();
  await device.tap('Stay signed in');
  expect(await storedKeysOf(device, member)).not.toEqual([]);

  await device.tap('Sign out');
  await device.tap('Sign out anyway');
  await expectWelcome(device);
  await expect.poll(() => storedKeysOf(device, member)).toEqual([]);
  expect(await sessionsOf(server, member)).toHaveLength(1);

  await page.goto('about:blank');
  await context.setOffline(false);
  await page.goto('/');
  await expectWelcome(device);
  await expect.poll(() => sessionsOf(server, member)).toEqual([]);
  expect((await member.get('/checkins')).body.items).toEqual([]);
});

test('an account deleted elsewhere is cleared from the device', async ({ device, server }) => {
  const member = await device.start({ days: 3 });
  await member.delete('/me');
  await device.comeToForeground();
  await expect(device.text(/^This account was deleted/)).toBeVisible();
  await expect.poll(() => storedKeysOf(device, member)).toEqual([]);
  expect(await sessionsOf(server, member)).toEqual([]);
});

test('entries that wait for a new sign-in are cleared once their account is deleted', async ({
  device,
  server,
}) => {
  const member = await device.start({ days: 3 });
  await server.context.database.query('delete from sessions where user_id = $1', [member.id]);
  const asked = device.page.waitForResponse('**/auth/deleted');
  await device.page.reload();
  await expect(device.text(EXPIRED)).toBeVisible();
  expect(await (await asked).json()).toEqual({ deleted: false });
  expect(await storedKeysOf(device, member)).not.toEqual([]);

  await member.delete('/me');
  await device.comeToForeground();
  await expect(device.text(/^This account was deleted/)).toBeVisible();
  expect(await storedKeysOf(device, member)).toEqual([]);
});

test('a request under way when another tab changes account is neither sent as nor stored for the new one', async ({
  device,
  page,
  context,
  server,
}) => {
  const first = await device.start();
  const held = new Promise((hold) => void page.route('**/sync/push', hold, { times: 1 }));
  await device.checkIn(7, ['Only mine']);
  const push = await held;

  const tab = new Device(await context.newPage(), server);
  await server.context.database.query('delete from sessions where user_id = $1', [first.id]);
  await tab.page.goto('/');
  await expect(device.text(EXPIRED)).toBeVisible();
  const second = await tab.start();
  await expectHome(device);
  await push.fulfill({ status: 401, json: { code: 'not_signed_in', message: 'Sign in first' } });

  await page.bringToFront();
  await device.checkIn(3);
  await expect
    .poll(async () => (await second.get('/checkins')).body.items)
    .toMatchObject([{ wins: [], scores: Array(6).fill({ score: 3 }) }]);
  expect(tab.problems).toEqual([]);
});
