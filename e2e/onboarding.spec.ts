import { DEFAULT_AREAS } from '@habit/core';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, TABLET, test } from './support/test';

const DEFAULT_NAMES = ['Sleep', 'Deep Work', 'Nutrition', 'Thinking', 'Goal Recall', 'Wealth'];

const storedAreas = async (member) =>
  (await member.get('/areas')).body.items.sort((a, b) => a.order - b.order);
const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

async function addOwn(device, name) {
  await device.tap('Add your own area');
  await device.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await device.tap('Save');
  await expect(toggle(device.page, name)).toBeChecked();
}

test('acceptance 2: targets 10 and 5 with weights 1 and 3, both scored 5, give 87.5', async ({
  device,
  page,
  server,
}) => {
  await device.signIn(await server.addMember());
  for (const name of DEFAULT_NAMES) await toggle(page, name).tap();
  await device.tap('Start tracking');
  await expect(device.text('Switch on at least one area')).toBeVisible();

  await toggle(page, 'Sleep').tap();
  await expect(device.text('Switch on at least one area')).toBeHidden();
  for (let step = 0; step < 3; step++) await device.tap('Raise: Target of Sleep');
  await expect(device.button('Raise: Target of Sleep')).toBeDisabled();
  await addOwn(device, 'Music');
  for (let step = 0; step < 2; step++) await device.tap('Lower: Target of Music');
  const weight = page.getByRole('textbox', { name: 'Weight of Music' });
  await weight.fill('5,1');
  await device.tap('Start tracking');
  await expect(device.text(/^Use a number from 0.1 to 5/)).toBeVisible();
  await expect(device.text(/^Music: Use a number/)).toBeVisible();
  await expect(weight).toHaveValue('5,1');
  await weight.fill('3');
  await expect(device.text('75% of your score')).toBeVisible();
  await device.tap('Start tracking');

  await device.checkIn(5);
  await expect(device.button(/^Today's score: 87\.5\./)).toBeVisible();
});

test('a tablet shows all six areas and the way to add one without scrolling', async ({
  device,
  page,
  server,
}) => {
  await page.setViewportSize(TABLET);
  await device.signIn(await server.addMember());
  await expect(device.button('Add your own area')).toBeInViewport({ ratio: 1 });
});

test('custom areas keep to unique names and to the free limit', async ({
  device,
  page,
  server,
}) => {
  const member = await server.addMember();
  await device.signIn(member);
  await device.tap('Add your own area');
  await page.getByRole('textbox', { name: 'Name' }).fill(' sleep ');
  await device.tap('Save');
  await expect(device.text('You already have an area with this name')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Fitnes');
  await device.tap('Save');
  await device.tap('Edit Fitnes');
  await page.getByRole('textbox', { name: 'Name' }).fill('Fitness');
  await device.tap('Save');

  await toggle(page, 'Wealth').tap();
  for (const name of ['wealth', 'W'.repeat(30), 'الصحة والعائلة']) await addOwn(device, name);
  await toggle(page, 'Wealth').tap();
  await device.tap('Add your own area');
  await expect(device.text(/room for 10 areas/)).toBeVisible();
  await device.tap('Start tracking');
  await expect(device.text('wealth: You already have an area with this name')).toBeVisible();
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);

  await toggle(page, 'wealth').tap();
  await device.tap('Start tracking');
  await expect
    .poll(async () => (await storedAreas(member)).map(({ name }) => name))
    .toEqual([...DEFAULT_NAMES, 'Fitness', 'W'.repeat(30), 'الصحة والعائلة']);
});

test('onboarding on a second device changes nothing that the first has set', async ({
  device,
  page,
  server,
}) => {
  const member = await server.addMember();
  await device.signIn(member);
  await expect(device.button('Start tracking')).toBeVisible();
  await page.context().setOffline(true);
  const elsewhere = { name: 'Rest', target: 9, weight: 2, order: 20 };
  await member.put(`/areas/${DEFAULT_AREAS[0].id}`, { ...elsewhere, updatedAt: server.stamp() });
  await device.tap('Start tracking');
  await expect(device.button('Check in')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => storedAreas(member))
    .toMatchObject([...DEFAULT_NAMES.slice(1).map((name) => ({ name })), elsewhere]);
});

test('with no active area, Home leads to Onboarding, which brings areas back as they were', async ({
  device,
  page,
  server,
}) => {
  const member = await server.addMember();
  const updatedAt = server.stamp(-1000);
  const own = { name: 'Rest', target: 9, weight: 2.5 };
  const put = (id, fields) => member.put(`/areas/${id}`, { ...own, updatedAt, ...fields });
  await put(DEFAULT_AREAS[0].id, { deletedAt: updatedAt });
  await put(DEFAULT_AREAS[1].id, { name: 'Focus', archived: true });
  await put(crypto.randomUUID(), { name: 'Music', archived: true });
  await device.signIn(member);
  await device.tap('Choose areas');
  await expect(page.getByRole('textbox', { name: 'Weight of Rest' })).toHaveValue('2.5');
  await expect(toggle(page, 'Music')).not.toBeChecked();
  for (const name of [...DEFAULT_NAMES.slice(2), 'Music']) await toggle(page, name).tap();
  await device.tap('Start tracking');

  await expect(device.button('Check in')).toBeVisible();
  await expect(page).toHaveURL('/');
  await expect
    .poll(() => storedAreas(member))
    .toMatchObject(['Rest', 'Focus', 'Music'].map((name) => ({ ...own, name, archived: false })));
});
