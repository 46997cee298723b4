import { DEFAULT_AREAS } from '@habit/core';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test('the score is explained, with the targets and weights that the day had', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start();
  await device.checkIn(5, ['Ran 5 km']);
  await expect(
    device.text('Tomorrow, focus on Sleep. Going from 5 to 8 adds 9.4 points.'),
  ).toBeVisible();
  const stamp = server.stamp();
  await member.put(`/areas/${DEFAULT_AREAS[0].id}`, {
    name: 'Rest',
    target: 1,
    weight: 5,
    updatedAt: stamp,
    deletedAt: stamp,
  });
  await device.comeToForeground();

  await device.tap(/^Today's score: 69.2/);
  await expect(
    device.text(
      'Most to gain: Rest (deleted). Reaching its target of 8 would have added 9.4 points.',
    ),
  ).toBeVisible();
  await expect(device.text('Scored 5 · target 8 · weight 2')).toBeVisible();
  await expect(device.text('Ran 5 km')).toBeVisible();
  const earned = (await device.text(/ earned$/).allTextContents()).map((text) =>
    Math.round(parseFloat(text) * 10),
  );
  expect(earned.pop()).toBe(692);
  expect(earned.reduce((total, points) => total + points)).toBe(692);
  await expectAccessible(page);

  await device.tap('Edit check-in');
  await device.tap('Save');
  await device.tap(/^Today's score: 71.4/);
  await expect(device.text('Scored 5, then removed from the day')).toBeVisible();
});

test("a day lists its tasks in the check-in's order", async ({ device, page }) => {
  await device.start({ tasks: 8 });
  const boxes = page.getByRole('checkbox');
  await boxes.first().waitFor();
  const titles = (await boxes.allInnerTexts()).map((text) => text.split('\n').at(-1));
  expect(titles.length).toBeGreaterThan(3);
  await device.checkIn(7);
  await device.tap(/^Today's score/);
  await expect(device.text(new RegExp(`^(${titles.join('|')})$`))).toHaveText(titles);
});

test('History lists every day, and finds one from years ago by its words', async ({
  device,
  page,
}) => {
  const member = await device.start({ until: '2027-01-05', days: 500, tasks: 1, rules: 1 });
  await member.put('/checkins/2024-02-29', {
    mood: 5,
    mistakes: ['Forgot Zoë’s birthday'],
    scores: [{ areaId: DEFAULT_AREAS[0].id, score: 2, target: 8, weight: 1 }],
    updatedAt: '2024-02-29T20:00:00Z',
  });
  await device.comeToForeground();
  await device.openFromMenu('History');
  await expect(device.button(/^Yesterday /)).toBeVisible();
  await expectAccessible(page);

  const search = page.getByRole('textbox', { name: 'Search wins and mistakes' });
  await search.fill('no such words');
  await expect(device.text('Nothing found')).toBeVisible();
  await search.fill("zoe's");
  await device.tap('Thu 29 Feb 2024 Forgot Zoë’s birthday 25.0');
  await expect(device.text('Scored 2 · target 8 · weight 1')).toBeVisible();
  await expect(device.button('Edit check-in')).toBeHidden();
  await page.reload();
  await expect(device.text('Forgot Zoë’s birthday')).toBeVisible();
});
