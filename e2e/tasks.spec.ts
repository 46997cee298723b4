import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test } from './support/test';

const choose = (page, name) => page.getByRole('radio', { name, exact: true }).tap();
const toggleDay = (page, name) => page.getByRole('checkbox', { name }).tap();
const preview = (page) => page.getByRole('dialog').getByRole('status');

async function beginTask(device, title, recurrence) {
  await device.tap('Add a task');
  await device.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await choose(device.page, recurrence);
}

async function expectInCheckIn(device, date, title, count) {
  await device.setTime(`${date}T20:00:00Z`);
  await device.page.goto('/check-in');
  await expect(device.page.getByRole('slider')).toHaveCount(6);
  await expect(device.page.getByRole('checkbox', { name: title })).toHaveCount(count);
}

for (const [locale, firstDay] of [
  ['en-US', 'Sunday'],
  ['ar-EG', 'Saturday'],
]) {
  test.describe(`where weeks start on ${firstDay}`, () => {
    test.use({ locale });

    test("acceptance 5 and case 9: a Monday task is in Monday's check-in alone", async ({
      device,
      page,
    }) => {
      await device.start({}, '/tasks');
      await beginTask(device, 'Plan the week', 'Weekly');
      await device.tap('Save');
      await expect(device.text('Choose at least one day')).toBeVisible();
      await toggleDay(page, 'Monday');
      await expect(preview(page)).toHaveText(/Every Monday.*Mon 11 Jan.*Mon 18 Jan.*Mon 25 Jan/);
      await device.tap('Save');
      await expect(device.text('Next: Mon 11 Jan')).toBeVisible();

      await expectInCheckIn(device, '2027-01-10', 'Plan the week', 0);
      await expectInCheckIn(device, '2027-01-11', 'Plan the week', 1);
      await expectInCheckIn(device, '2027-01-12', 'Plan the week', 0);
    });
  });
}

test('case 10: a monthly task on day 31 is due on the last day of shorter months', async ({
  device,
  page,
}) => {
  await device.setTime('2027-02-01T20:00:00Z');
  await device.start({}, '/tasks');
  await beginTask(device, 'Pay the rent', 'Monthly');
  await choose(page, '31');
  await expect(preview(page)).toHaveText(/shorter month.*28 Feb.*31 Mar.*30 Apr/);
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
  await device.tap('Save');
  await expect(device.text('Next: Sun 28 Feb')).toBeVisible();
  await expectInCheckIn(device, '2027-02-28', 'Pay the rent', 1);
});

test('editing, pausing, resuming and deleting a task leave its past intact', async ({
  device,
  page,
}) => {
  const member = await device.start({ tasks: 1, days: 10 }, '/tasks');
  const past = async () => (await member.get('/task-completions')).body.items;
  const before = await past();
  expect(before).toHaveLength(10);
  const lately = await device.text(/^\d of 7 done$/).textContent();

  await device.tap(/^Read 20 pages/);
  await choose(page, 'Weekly');
  for (const day of ['Sunday', 'Friday', 'Tuesday']) await toggleDay(page, day);
  await choose(page, 'Thinking');
  await expect(preview(page)).toHaveText(/Every Tuesday, Friday and Sunday.*8 Jan.*10 Jan.*12 Jan/);
  await device.tap('Pause');
  await expect(page.getByRole('heading', { name: 'Paused' })).toBeVisible();
  await expect(device.text(lately)).toBeVisible();
  await expect
    .poll(async () => (await member.get('/tasks')).body.items)
    .toMatchObject([
      { weekday: 2, moreWeekdays: [5, 0], active: false, areaId: expect.any(String) },
    ]);
  await expectInCheckIn(device, '2027-01-08', 'Read 20 pages', 0);

  await page.goto('/tasks');
  await device.tap('Resume Read 20 pages');
  await expect(device.text('Due today')).toBeVisible();
  await device.tap(/Read 20 pages/);
  await device.tap('Delete');
  await expect(device.text('Your history stays as it is.')).toBeVisible();
  await device.tap('Delete');
  await expect(device.text('No tasks yet')).toBeVisible();
  await expect.poll(async () => (await member.get('/tasks')).body.items).toEqual([]);
  expect(await past()).toEqual(before);
  await device.tap('Plan your first task');
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeEmpty();
});

test('the longest and right-to-left titles hold, with forty areas to choose from', async ({
  device,
  page,
}) => {
  await device.start({ pro: true, areas: 40, tasks: 3, days: 7 }, '/tasks');
  await beginTask(device, 'W'.repeat(81), 'Daily');
  await device.tap('Save');
  await expect(device.text('Use at most 80 characters')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('W'.repeat(80));
  await device.tap('Save');
  await beginTask(device, 'قراءة عشرين صفحة قبل النوم', 'Weekly');
  await toggleDay(page, 'Thursday');
  await choose(page, 'Calm 40');
  await expectToHoldWhenCramped(page);
  await device.tap('Save');
  await expect(device.text('Next: Tomorrow')).toBeVisible();
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
});
