import { pushAll } from '@habit/server/testing/history';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test, TODAY } from './support/test';

const todays = (device) => device.button(/^Today's affirmation/);
const stored = async (member) =>
  Object.fromEntries(
    (await member.get('/affirmations')).body.items.map(({ text, lastShown }) => [text, lastShown]),
  );

function addOnServer(member, server, texts) {
  return pushAll(
    member,
    texts.map((text, index) => ({
      kind: 'affirmations',
      record: { id: randomUUID(), text, updatedAt: server.stamp(index - 60_000) },
    })),
  );
}

test('affirmations are added, edited, paused and deleted, offline too', async ({
  device,
  page,
}) => {
  const member = await device.start({ pro: true }, '/affirmations');
  const field = page.getByRole('textbox', { name: 'Affirmation' });
  await expect(device.text('No affirmations yet')).toBeVisible();
  await page.context().setOffline(true);
  await device.tap('Write your first one');
  await field.fill('a'.repeat(201));
  await device.tap('Save');
  await expect(device.text('Use at most 200 characters')).toBeVisible();
  await field.fill(' I am calm ');
  await device.tap('Save');
  await expect(field).toBeHidden();
  await device.tap('Add an affirmation');
  await field.fill('I finish things');
  await device.tap('Save');
  await device.tap('I finish things');
  await field.fill('I finish what I start');
  await device.tap('Save');
  await expect(field).toBeHidden();
  await expectAccessible(page);
  await device.tap('Back');
  await expect(todays(device)).toContainText('I am calm');

  await todays(device).tap();
  await page.getByRole('switch', { name: 'Active: I am calm' }).tap();
  await expect(device.button("I finish what I start Today's affirmation")).toBeVisible();
  await device.tap('I am calm Paused');
  await device.tap('Delete');
  await expect(device.text('Delete “I am calm”?')).toBeVisible();
  await device.tap('Delete');
  await page.context().setOffline(false);
  await expect.poll(() => stored(member)).toEqual({ 'I finish what I start': TODAY });
  await expectToHoldWhenCramped(page);
});

test("the day's affirmation is the same on a device that has missed days", async ({
  device,
  newDevice,
  server,
}) => {
  const member = await device.start({ pro: true });
  await addOnServer(member, server, ['First', 'Second', 'Third']);
  const tablet = await newDevice();
  await tablet.signIn(member);
  await expect.poll(() => stored(member)).toMatchObject({ First: TODAY });
  await tablet.page.goto('about:blank');

  for (const [date, text] of [
    ['2027-01-07', 'Second'],
    ['2027-01-08', 'Third'],
  ]) {
    await device.setTime(`${date}T08:00:00Z`);
    await device.page.reload();
    await expect(todays(device)).toContainText(text);
    await expect.poll(() => stored(member)).toMatchObject({ [text]: date });
  }

  await addOnServer(member, server, ['Fourth']);
  await tablet.setTime('2027-01-08T09:00:00Z');
  await tablet.page.goto('/');
  await expect(todays(tablet)).toContainText('Third');
  expect(await stored(member)).toEqual({
    First: TODAY,
    Second: '2027-01-07',
    Third: '2027-01-08',
    Fourth: null,
  });
});

test('without Pro affirmations are kept out of sight, and return with it', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ pro: true });
  await addOnServer(member, server, ['I am calm', 'I finish things']);
  await member.change({ proExpiresAt: server.stamp(-1000) });
  await page.goto('/affirmations');
  await expect(device.text('Your 2 affirmations are kept, and return with Pro.')).toBeVisible();
  await expect(device.button('Add an affirmation')).toBeHidden();
  await expectAccessible(page);
  await device.tap('See Pro');
  await expect(page).toHaveURL('/pro');
  await page.goto('/');
  await expect(device.button('Check in')).toBeVisible();
  await expect(todays(device)).toBeHidden();

  await member.change({ proExpiresAt: '2030-01-01T00:00:00.000Z' });
  await page.reload();
  await expect(todays(device)).toContainText('I am calm');
});
