import { DEFAULT_AREAS } from '@habit/core';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test } from './support/test';

const [SLEEP] = DEFAULT_AREAS;

const rows = (page) => page.getByRole('button', { name: /of your score/ });
const listed = (page) =>
  rows(page).evaluateAll((all) => all.map((row) => row.innerText.split('\n')[1]));
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const stored = async (member) =>
  (await member.get('/areas')).body.items.sort((a, b) => a.order - b.order);

/** Rows are drawn again once they can be dragged. */
async function openAreas(device, setup = {}) {
  const member = await device.start(setup, '/areas');
  await expect(device.page.getByTestId('drag-handle').first()).toBeVisible();
  return member;
}

async function dragByRows(device, index, count) {
  const handle = device.page.getByTestId('drag-handle').nth(index);
  const y = count * ((await handle.boundingBox()).height + 10);
  // A finger that lifts while moving is a fling to Chromium, which then swallows a quick next tap.
  await device.swipe(handle, { y, restMs: 200 });
}

test('acceptance 1: keeping the defaults lists six areas with target 7 and weight 1', async ({
  device,
  page,
  server,
}) => {
  await device.signIn(await server.addMember());
  await device.tap('Start tracking');
  await device.openFromMenu('Areas');
  await expect(device.text('Target 7 · Weight 1')).toHaveCount(6);
  await expect(device.text('17%')).toHaveCount(6);
  await expect
    .poll(() => listed(page))
    .toEqual(['Sleep', 'Deep Work', 'Nutrition', 'Thinking', 'Goal Recall', 'Wealth']);
});

test('acceptance 3: at ten areas, Add opens the Paywall and creates nothing', async ({
  device,
  page,
  server,
}) => {
  const member = await openAreas(device, { areas: 10 });
  await device.tap('Add an area');
  await expect(page).toHaveURL('/pro');
  await expect(device.text(/^Free has room for 10 areas/)).toBeVisible();
  expect(await stored(member)).toHaveLength(10);

  const record = { id: crypto.randomUUID(), name: 'Music', target: 7, weight: 1 };
  await member.post('/sync/push', {
    writes: [{ kind: 'areas', record: { ...record, updatedAt: server.stamp() } }],
  });
  await page.goto('/areas');
  await expect(device.text(/^Archived because it went over your limit/)).toBeVisible();
  await device.tap('Restore Music');
  await expect(page).toHaveURL('/pro');
});

test('case 12 and case 13: a weight with a comma, and a name of 29 letters and a flag', async ({
  device,
  page,
}) => {
  const name = `${'a'.repeat(29)}🇧🇷`;
  const member = await openAreas(device);
  await device.tap('Add an area');
  await field(page, 'Name').fill(`a${name}`);
  await field(page, 'Weight').fill('5,1');
  await device.tap(/^Change the emoji/);
  await field(page, 'Another emoji').fill('🎻🎻');
  await device.tap('Save');
  await expect(device.text('Use at most 30 characters')).toBeVisible();
  await expect(device.text('Use a single emoji')).toBeVisible();
  await expect(device.text(/^Use a number from 0.1 to 5/)).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Name').fill(name);
  await field(page, 'Another emoji').fill('🎻');
  await field(page, 'Weight').fill('1,5');
  await expect(device.text('16%')).toBeVisible();
  await device.tap('Save');
  await expect(device.text('Target 7 · Weight 1.5')).toBeVisible();
  await expect
    .poll(async () => (await stored(member))[6])
    .toMatchObject({ name, emoji: '🎻', weight: 1.5, isDefault: false });
});

test('an area shows its week and tasks, and is edited, archived, restored and deleted', async ({
  device,
  page,
}) => {
  const member = await openAreas(device, { days: 3 });
  const history = (await member.get('/checkins')).body.items;
  await device.tap(/^Sleep Target/);
  await expect(
    page.getByRole('img', { name: /3 Jan: not scored.*Today: \d+, target 8/ }),
  ).toBeVisible();
  await device.tap('Add a task');
  await field(page, 'Title').fill('Lights out');
  await device.tap('Save');
  await expect(device.button(/Lights out/)).toBeVisible();
  await device.tap('Lower: Target');
  await device.tap('Raise: Weight');
  await expectAccessible(page);
  await device.tap('Archive');
  await expect(rows(page)).toHaveCount(5);

  await device.tap(/^Wealth Target/);
  await field(page, 'Name').fill('nutrition');
  await device.tap('Save');
  await expect(device.text('You already have an area with this name')).toBeVisible();
  await field(page, 'Name').fill('sleep');
  await device.tap('Save');
  await device.tap('Restore Sleep');
  await device.tap('Restore');
  await expect(device.text('You already have an area with this name')).toBeVisible();
  await field(page, 'Name').fill('Rest');
  await device.tap('Restore');
  await expect(device.button(/^Rest Target 7 · Weight 2.5/)).toBeVisible();

  await device.swipe(device.button(/^Thinking Target/), { x: -150 });
  await expect(device.text('Delete').nth(3)).toBeInViewport({ ratio: 1 });
  await device.text('Delete').nth(3).tap();
  await expect(device.text(/^Your history stays as it is/)).toBeVisible();
  await device.tap('Delete');
  await expect
    .poll(async () => (await stored(member)).map(({ name }) => name))
    .toEqual(['Rest', 'Deep Work', 'Nutrition', 'Goal Recall', 'sleep']);
  expect((await member.get('/checkins')).body.items).toEqual(history);
});

test("dragging and the buttons reorder, without undoing another device's edit", async ({
  device,
  page,
  server,
}) => {
  const member = await openAreas(device);
  const [sleep] = await stored(member);
  await page.context().setOffline(true);
  await member.put(`/areas/${SLEEP.id}`, { ...sleep, target: 3, updatedAt: server.stamp() });
  await dragByRows(device, 0, 2);
  await expect.poll(async () => (await listed(page)).indexOf('Sleep')).toBe(2);
  await device.tap(/^Wealth Target/);
  await expect(device.button('Move down')).toBeDisabled();
  await device.tap('Move up');
  await expect(device.text('5 of 6')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await stored(member)).map(({ name, target }) => `${name} ${target}`))
    .toEqual(['Deep Work 7', 'Nutrition 7', 'Sleep 3', 'Thinking 7', 'Wealth 7', 'Goal Recall 7']);
});

test('the list works without dragging when the code for that does not load', async ({
  device,
  page,
}) => {
  await page.route('**/DraggableList-*', (route) => route.abort());
  await device.start({}, '/areas');
  await device.tap(/^Sleep Target/);
  await device.tap('Move down');
  await device.tap('Cancel');
  await expect.poll(async () => (await listed(page)).indexOf('Sleep')).toBe(1);
});

test('after Pro lapses, areas beyond the limit can be moved and archived but not edited', async ({
  device,
  page,
  server,
}) => {
  const member = await openAreas(device, { pro: true, areas: 12 });
  await member.change({ proExpiresAt: server.stamp(-1000) });
  await page.reload();
  await expect(device.text('Read-only')).toHaveCount(2);
  await device.tap(/^Deep Work 12 Target/);
  await expect(field(page, 'Name')).not.toBeEditable();
  await expect(device.button('Raise: Weight')).toBeDisabled();
  await expect(device.button('Save')).toBeDisabled();
  await device.tap('Move up');
  await expect.poll(async () => (await stored(member))[10].name).toBe('Deep Work 12');
  await device.tap('Archive');
  await expect(device.text('Read-only')).toHaveCount(1);
  await expect.poll(async () => (await stored(member))[10].archived).toBe(true);
});

test('forty areas with the longest and right-to-left names scroll, drag and hold', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ pro: true, areas: 40, days: 7 });
  const areas = await stored(member);
  for (const [index, name] of ['W'.repeat(30), 'الصحة النفسية والجسدية والعائل'].entries())
    await member.put(`/areas/${areas[index].id}`, {
      ...areas[index],
      name,
      updatedAt: server.stamp(),
    });
  await page.goto('/areas');
  await expect(page.getByTestId('drag-handle')).toHaveCount(40);
  await device.swipe(rows(page).nth(7), { y: -400 });
  await expect(rows(page).first()).not.toBeInViewport();

  await rows(page)
    .nth(30)
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  for (const [from, count] of [
    [30, 2],
    [32, -3],
  ]) {
    await dragByRows(device, from, count);
    await expect.poll(async () => (await listed(page)).indexOf(areas[30].name)).toBe(from + count);
  }
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
  await rows(page).first().tap();
  await expect(field(page, 'Name')).toHaveValue('W'.repeat(30));
  await expectToHoldWhenCramped(page);
});
