import { MAX_IMAGE_BYTES } from '@habit/core/images';
import { plainImage } from '@habit/server/testing/images';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { addGoal, chooseFile, storedKeys } from './support/goals';
import { expect, TABLET, test } from './support/test';

const photo = await plainImage(2000, 1000).jpeg().toBuffer();

const shownWidth = (page) =>
  page
    .getByRole('img', { name: 'Vision image' })
    .last()
    .evaluate((image) => image.naturalWidth);
const imagesOnServer = async (member) => (await member.get('/me/export')).body.images.length;

test("acceptance 9: a goal marked complete moves to Completed with today's date", async ({
  device,
  page,
}) => {
  const member = await device.start({}, '/goals');
  await expect(device.text('No active goals')).toBeVisible();
  await device.tap('Set a goal');
  await device.tap('Save');
  await expect(device.text('Fill this in')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Run a half marathon');
  await page.getByRole('switch', { name: 'Pin to Home' }).tap();
  await expectAccessible(page);
  await device.tap('Save');
  await device.tap('Back');
  await expect(device.text('Pinned goals')).toBeVisible();

  await device.tap(/^Run a half marathon/);
  await expect(page).toHaveURL('/goals');
  await device.tap(/^Run a half marathon/);
  await page.getByRole('textbox', { name: 'Why' }).fill('To keep up with my daughter');
  await device.tap('Mark complete');
  await expect(device.text('No active goals')).toBeVisible();
  await page.getByRole('radio', { name: 'Completed' }).tap();
  await expect(device.text('Completed Wed 6 Jan 2027')).toBeVisible();
  await expect
    .poll(async () => (await member.get('/goals')).body.items)
    .toMatchObject([
      {
        why: 'To keep up with my daughter',
        status: 'completed',
        completedAt: expect.stringMatching(/^2027-01-06/),
      },
    ]);

  await page.getByRole('checkbox', { name: 'Complete Run a half marathon' }).tap();
  await expect(device.text('Nothing completed yet')).toBeVisible();
  await device.tap('Undo');
  await expect(device.text('Completed Wed 6 Jan 2027')).toBeVisible();
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
  await device.tap('Back');
  await expect(device.button('Check in')).toBeVisible();
  await expect(device.text('Pinned goals')).toBeHidden();
});

test('without Pro, the vision image opens the Paywall and what was typed is kept', async ({
  device,
  page,
}) => {
  await device.start({}, '/goals');
  await device.tap('Add a goal');
  await page.getByRole('textbox', { name: 'Title' }).fill('Sail');
  await device.tap(/^Vision image/);
  await expect(page).toHaveURL('/pro');
  await page.goBack();
  await expect(device.button('Sail')).toBeVisible();
});

test('an image picked offline shows at once, reaches another device, hides when Pro lapses and goes with its goal', async ({
  device,
  page,
  context,
  newDevice,
}) => {
  const member = await device.start({ pro: true }, '/goals');
  await expect(device.text('No active goals')).toBeVisible();
  await context.setOffline(true);
  await addGoal(device, 'Sail', photo);
  await expect(device.text('Image not uploaded yet')).toBeVisible();
  await expect.poll(() => shownWidth(page)).toBe(2000);
  await context.setOffline(false);
  await expect(device.text('Image not uploaded yet')).toBeHidden();
  await expectAccessible(page);

  const tablet = await newDevice({ viewport: TABLET });
  await tablet.signIn(member);
  await tablet.page.goto('/goals');
  await expect.poll(() => shownWidth(tablet.page)).toBe(1600);
  await tablet.page.route('**/api/**', (route) => route.abort());
  await tablet.page.reload();
  await expect.poll(() => shownWidth(tablet.page)).toBe(1600);

  await member.change({ proExpiresAt: '2027-01-01T00:00:00.000Z' });
  await device.comeToForeground();
  await expect(page.getByRole('img', { name: 'Vision image' })).toBeHidden();
  await device.tap('Sail');
  await expect(device.text('Yours is kept, and shows again with Pro.')).toBeVisible();
  expect(await imagesOnServer(member)).toBe(1);
  await device.tap('Delete');
  await expect(device.text('Delete “Sail”?')).toBeVisible();
  await device.tap('Delete');
  await expect.poll(() => storedKeys(page, '/images/')).toEqual([]);
  expect(await imagesOnServer(member)).toBe(0);
});

test('a file that is refused, here or by the server, is explained and the goal is still saved', async ({
  device,
  page,
}) => {
  const member = await device.start({ pro: true }, '/goals');
  await device.tap('Add a goal');
  await page.getByRole('textbox', { name: 'Title' }).fill('Sail');
  await chooseFile(device, Buffer.from('Dear diary'), 'text/plain');
  await expect(device.text(/^That file isn't an image/)).toBeVisible();
  await chooseFile(device, Buffer.concat([photo], MAX_IMAGE_BYTES + 1));
  await expect(device.text(/^That image is over 20 MB/)).toBeVisible();
  // A browser draws the top of a photo that was cut short, so only the server can tell.
  await chooseFile(device, photo.subarray(0, photo.length / 2));
  await expect(device.button('Remove image')).toBeVisible();
  await device.tap('Save');
  await expect(device.text(/^The image wasn't saved. That file isn't an image/)).toBeVisible();
  expect((await member.get('/goals')).body.items).toMatchObject([{ title: 'Sail' }]);

  await device.tap(/^Sail/);
  await device.tap('Remove image');
  await device.tap('Save');
  await expect(device.button('Sail')).toBeVisible();
});

test('a waiting image outlasts an expired sign-in, and is never sent as another user', async ({
  device,
  page,
  context,
  server,
}) => {
  const member = await device.start({ pro: true }, '/goals');
  await context.route('**/api/images/*', (route) => route.abort());
  await addGoal(device, 'Sail', photo);
  await expect.poll(async () => (await member.get('/goals')).body.items).toHaveLength(1);
  await context.clearCookies();
  await page.reload();
  await expect(device.button('Sign in')).toBeVisible();
  await context.unrouteAll();

  const other = await device.start({ pro: true }, '/goals');
  await expect(device.text('No active goals')).toBeVisible();
  await context.clearCookies();
  await page.reload();
  await expect(device.button('Sign in')).toBeVisible();
  expect([await imagesOnServer(member), await imagesOnServer(other)]).toEqual([0, 0]);

  await device.signIn(member);
  await expect.poll(() => imagesOnServer(member)).toBe(1);

  // As after a restore from an older backup.
  await server.context.database.query('delete from images where user_id = $1', [member.id]);
  await device.comeToForeground();
  await expect.poll(() => imagesOnServer(member)).toBe(1);
});
