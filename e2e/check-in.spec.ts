import { DEFAULT_AREAS } from '@habit/core';
import { pushAll } from '@habit/server/testing/history';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expectScore, expectStreak } from './support/home';
import { expect, TABLET, test, TODAY } from './support/test';

const YESTERDAY = '2027-01-05';

async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    window.addEventListener('touchstart', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

test('from Home, six areas take 9 taps and a day like the last takes 4', async ({
  device,
  page,
}) => {
  await device.start();
  await expect(device.text('Not checked in')).toBeVisible();
  await expect(page.getByRole('group', { name: '30 days, —, average' })).toBeVisible();
  const taps = await countTaps(page);
  await device.checkIn(5);
  await expectScore(page, '69.2');
  expect(await taps()).toBe(9);

  await device.moveTo('2027-01-07T21:00:00Z');
  await device.tap('Check in');
  await device.tap('Same as last time');
  await device.chooseMood('Okay');
  await device.tap('Save');
  await expectScore(page, '69.2');
  expect(await taps()).toBe(9 + 4);
  await expect(device.text('Level with your 30-day average')).toBeVisible();
});

test('everything in the form is saved; case 15: a win needs no Enter; case 8: saving again makes no second record', async ({
  device,
  page,
}) => {
  const member = await device.start({ until: YESTERDAY, days: 4, rules: 2, tasks: 2, triggers: 2 });
  await device.tap('Check in');
  await device.scoreAll(7);
  await device.setSlider('Sleep', 0);
  await expect(page.getByRole('status', { name: 'Overall score 75.0' })).toBeVisible();
  await device.chooseMood('Great');
  await page.getByRole('checkbox', { name: 'Read 20 pages' }).tap();
  await page
    .getByRole('radiogroup', { name: 'No phone in bed' })
    .getByRole('radio', { name: 'No' })
    .tap();
  await page.getByRole('checkbox', { name: 'Stress at work' }).tap();
  await page.getByRole('textbox', { name: 'Mistake 1' }).fill('Late\r\n\r\n  Sugar \n');
  await page.getByRole('textbox', { name: 'Win 1' }).tap();
  await page.keyboard.type('Ran\nCalled home');
  await expectAccessible(page);
  await device.tap('Save');
  await expectScore(page, '75.0');
  await expectStreak(page, 5);
  await expect(device.text('1 of 2 done')).toBeVisible();
  await expectAccessible(page);

  await device.tap('Edit check-in');
  await device.setSlider('Sleep', 4);
  await device.tap('Save');
  await expectScore(page, '87.5');
  await expectStreak(page, 5);
  await expect
    .poll(async () =>
      (await member.get('/checkins')).body.items.filter(({ date }) => date === TODAY),
    )
    .toMatchObject([
      {
        overallScore: 87.5,
        mood: 5,
        wins: ['Ran', 'Called home'],
        mistakes: ['Late', 'Sugar'],
        rules: [{ kept: false }],
        triggerIds: [expect.any(String)],
      },
    ]);
  const completions = (await member.get('/task-completions')).body.items.filter(
    ({ date }) => date === TODAY,
  );
  expect(completions.map(({ done }) => done).sort()).toEqual([false, true]);
  expect((await member.get('/replaced-checkins')).body.items).toEqual([]);
});

test('saving with something missing scrolls to it and says what', async ({ device, page }) => {
  await device.start({ areas: 10 }, '/check-in');
  await device.setSlider('Sleep', 3);
  await device.chooseMood('Low');
  await device.tap('Save');
  await expect(device.text('Deep Work and 8 more still need a score')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Deep Work' })).toBeInViewport({ ratio: 1 });

  await device.scoreAll(6);
  await page.getByRole('textbox', { name: 'Win 1' }).fill('a'.repeat(281));
  await device.setSlider('Sleep', 5);
  await device.tap('Save');
  await expect(device.text('Use at most 280 characters')).toBeInViewport();
  await expect(page.getByRole('textbox', { name: 'Win 1' })).toHaveValue('a'.repeat(281));
});

test('a slider follows a drag and the keyboard; case 14: a vertical swipe on it only scrolls', async ({
  device,
  page,
}) => {
  await device.start({}, '/check-in');
  const slider = page.getByRole('slider', { name: 'Thinking' });
  await expect(slider).toHaveAttribute('aria-valuetext', 'Not answered, target 7');
  await device.swipe(slider, { x: 125, y: 5 });
  await expect(slider).toHaveAttribute('aria-valuenow', '9');
  await slider.press('ArrowLeft');
  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuenow', '7');

  const before = await slider.boundingBox();
  await device.swipe(slider, { x: 6, y: -200 });
  await expect.poll(async () => (await slider.boundingBox()).y).toBeLessThan(before.y - 100);
  await expect(slider).toHaveAttribute('aria-valuenow', '7');
});

test('a draft survives leaving and a restart, and can be saved after its date has closed', async ({
  device,
  page,
}) => {
  const member = await device.start();
  await device.tap('Check in');
  await device.scoreAll(8);
  await page.getByRole('textbox', { name: 'Win 1' }).fill('Half a thought');
  await device.tap('Back');
  await expect(device.button('Continue check-in')).toBeVisible();

  await device.setTime('2027-01-20T12:00:00Z');
  await page.reload();
  await device.tap(/Your check-in for Wed 6 Jan was never saved/);
  await expect(page.getByRole('textbox', { name: 'Win 1' })).toHaveValue('Half a thought');
  await device.tap('Save');
  await expect(device.text('Choose your mood to save')).toBeVisible();
  await device.chooseMood('Good');
  await device.tap('Save');
  await expect
    .poll(async () => (await member.get('/checkins')).body.items)
    .toMatchObject([
      { date: TODAY, wins: ['Half a thought'], updatedAt: '2027-01-07T23:59:59.999Z' },
    ]);
  await expect(device.button(/never saved/)).toBeHidden();
});

test('a draft is discarded only after a yes', async ({ device, page }) => {
  await device.start();
  await device.tap('Check in');
  await device.setSlider('Sleep', 3);
  await device.tap('Discard');
  await device.tap('Keep editing');
  await expect(page.getByRole('slider', { name: 'Sleep' })).toHaveAttribute('aria-valuenow', '3');
  await device.tap('Discard');
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).tap();
  await expect(device.button('Check in')).toBeVisible();
});

test('with the keyboard up, the field and Save are both in view', async ({ device, page }) => {
  await device.start({}, '/check-in');
  const field = page.getByRole('textbox', { name: 'Mistake 1' });
  await field.tap();
  await page.setViewportSize({ width: 390, height: 480 });
  await page.keyboard.type('Stayed up');
  await expect(field).toBeInViewport({ ratio: 0.5 });
  await expect(device.button('Save')).toBeInViewport({ ratio: 1 });
});

test('a task ticked on Home is in the check-in, and is not a check-in itself', async ({
  device,
  page,
}) => {
  await device.start({ tasks: 1 });
  const task = page.getByRole('checkbox', { name: 'Read 20 pages' });
  await task.tap();
  await expect(device.text('1 of 1 done')).toBeVisible();
  await expectStreak(page, 0);
  await device.tap('Check in');
  await expect(task).toBeChecked();
});

for (const [what, viewport] of [
  ['a tab', { width: 390, height: 844 }],
  ['a task', TABLET],
]) {
  test(`a double tap on Save does not reach ${what} on Home`, async ({ device, page }) => {
    await page.setViewportSize(viewport);
    await device.start({ tasks: 6 });
    await device.tap('Check in');
    await device.scoreAll(10);
    await device.chooseMood('Good');
    const { x, y, width } = await device.button('Save').boundingBox();
    const reachesControl = () =>
      page.evaluate(
        ([x, ...ys]) =>
          ys.some((y) => document.elementFromPoint(x, y).closest('[role=tab], [role=checkbox]')),
        [x + width / 2, y + 10, y + 40],
      );
    await page.clock.pauseAt('2027-01-06T20:05:00Z');
    await page.touchscreen.tap(x + width / 2, y + 10);
    await expectScore(page, '100.0');
    await page.clock.runFor(150);
    await expect(page.locator('[role=slider]')).toHaveCount(0);
    expect(await reachesControl()).toBe(false);
    await page.clock.runFor(300);
    await expect.poll(reachesControl).toBe(true);
  });
}

test('the keyboard stays on the form, and never reaches Home behind it', async ({
  device,
  page,
}) => {
  await device.start();
  await device.tap('Check in');
  await device.button('Back').focus();
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0);
  await device.tap('Back');
  await device.button('Check in').focus();
  await expect(device.button('Check in')).toBeFocused();
});

test('the screens hold with 40 areas, the longest names and right-to-left text', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ pro: true, until: YESTERDAY, days: 3, areas: 40 });
  const updatedAt = server.stamp();
  await pushAll(member, [
    ...['W'.repeat(30), 'النوم والراحة في كل ليلة', 'שינה טובה'].map((name, order) => ({
      kind: 'areas',
      record: { id: DEFAULT_AREAS[order].id, name, order, target: 10, weight: 4.75, updatedAt },
    })),
    { kind: 'rules', record: { id: randomUUID(), text: 'W'.repeat(120), updatedAt } },
    { kind: 'triggers', record: { id: randomUUID(), name: 'W'.repeat(40), updatedAt } },
    {
      kind: 'tasks',
      record: { id: randomUUID(), title: 'W'.repeat(80), recurrence: 'daily', updatedAt },
    },
  ]);
  await device.comeToForeground();
  await device.tap('Check in');
  await device.tap('Same as last time');
  await device.chooseMood('Good');
  await page.getByRole('checkbox', { name: 'W'.repeat(40), exact: true }).tap();
  await page.getByRole('textbox', { name: 'Win 1' }).fill('W'.repeat(280));
  await expectToHoldWhenCramped(page);
  await device.tap('Save');
  await expect(device.button('Edit check-in')).toBeVisible();
  await expectToHoldWhenCramped(page);
  await device.tap(/^Today's score/);
  await expect(device.text('How it adds up')).toBeVisible();
  await expectToHoldWhenCramped(page);
  await page.goto('/history');
  await expect(device.button(/^Today W/)).toBeVisible();
  await expectToHoldWhenCramped(page);
});
