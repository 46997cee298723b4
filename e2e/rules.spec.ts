import { addDays, DEFAULT_AREAS, lastDates } from '@habit/core';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test, TODAY } from './support/test';

test('a rule is added, edited, archived, restored and deleted', async ({ device, page }) => {
  const member = await device.start({}, '/rules');
  const field = page.getByRole('textbox', { name: 'Rule' });
  await device.tap('Set your first rule');
  await field.fill('a'.repeat(121));
  await device.tap('Save');
  await expect(device.text('Use at most 120 characters')).toBeVisible();
  await expectAccessible(page);
  await device.tap('Cancel');
  await device.tap('Keep editing');
  await field.fill(' No phone in bed ');
  await device.tap('Save');

  await device.tap('No phone in bed');
  await field.fill('No phone after 22:00');
  await device.tap('Save');
  await device.tap('No phone after 22:00');
  await device.tap('Archive');
  await device.tap('Restore No phone after 22:00');
  await expect
    .poll(async () => (await member.get('/rules')).body.items)
    .toMatchObject([{ text: 'No phone after 22:00', active: true }]);
  await expectAccessible(page);

  await device.swipe(device.button('No phone after 22:00'), { x: -150 });
  await expect(device.text('Delete')).toBeInViewport({ ratio: 1 });
  await device.text('Delete').tap();
  await expect(device.text('Your history stays as it is.')).toBeVisible();
  await device.tap('Delete');
  await expect(device.text('No rules yet')).toBeVisible();
});

test('at ten rules, adding one opens the Paywall', async ({ device, page }) => {
  await device.start({ rules: 10 }, '/rules');
  await device.tap('Add a rule');
  await expect(page).toHaveURL('/pro');
  await expect(device.text(/^Free has room for 10 rules/)).toBeVisible();
});

test("a rule's kept rate counts the answers of the last 30 dates", async ({ device, page }) => {
  const member = await device.start({ rules: 2 });
  const { items } = (await member.get('/rules')).body;
  const ruleId = items.find(({ text }) => text === 'No phone in bed').id;
  const answers = { 30: true, 29: true, 2: false, 1: undefined, 0: true };
  for (const [daysAgo, kept] of Object.entries(answers)) {
    const date = addDays(TODAY, -Number(daysAgo));
    await member.put(`/checkins/${date}`, {
      mood: 3,
      scores: [{ areaId: DEFAULT_AREAS[0].id, score: 5, target: 7, weight: 1 }],
      rules: kept === undefined ? [] : [{ ruleId, kept }],
      updatedAt: `${date}T06:00:00.000Z`,
    });
  }
  await page.goto('/rules');
  await expect(device.button('No phone in bed Kept 2 of 3 times in 30 days')).toBeVisible();
  await expect(device.button('Walk after lunch')).toBeVisible();
  await expectToHoldWhenCramped(page);
});

test('acceptance 6: a trigger marked in 3 of the last 7 check-ins has a 7-day count of 3', async ({
  device,
  page,
}) => {
  await device.start({}, '/rules');
  await page.getByRole('radio', { name: 'Triggers' }).tap();
  await device.tap('Name your first trigger');
  await page.getByRole('textbox', { name: 'Name' }).fill('Late scrolling');
  await page.getByRole('textbox', { name: 'Prepared response' }).fill('Charge it in the kitchen');
  await device.tap('Save');
  await device.tap('Back');

  for (const [index, date] of lastDates('2027-01-13', 8).entries()) {
    await device.moveTo(`${date}T21:00:00Z`);
    await device.tap('Check in');
    if (date === TODAY) await device.scoreAll(7);
    else await device.tap('Same as last time');
    await device.chooseMood('Good');
    if ([0, 1, 4, 7].includes(index)) {
      await page.getByRole('checkbox', { name: 'Late scrolling' }).tap();
      await expect(device.text('Late scrolling: Charge it in the kitchen')).toBeVisible();
    }
    await device.tap('Save');
    await expect(device.button('Edit check-in')).toBeVisible();
  }

  await device.openFromMenu('Rules & Triggers');
  await page.getByRole('radio', { name: 'Triggers' }).tap();
  await expect(device.text('3 in 7 days')).toBeVisible();
  await expect(device.text('4 in 30 days')).toBeVisible();
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
});
