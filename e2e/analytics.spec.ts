import { addDays, DEFAULT_AREAS } from '@habit/core';
import { pushAll } from '@habit/server/testing/history';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, TABLET, test, TODAY } from './support/test';

const [SLEEP, DEEP_WORK, NUTRITION] = DEFAULT_AREAS.map(({ id }) => id);

/** Sleep alone is scored, against a target of 10, so the overall score is ten times its score. */
const checkIn = (date, score, fields = {}) => ({
  kind: 'checkIns',
  record: {
    id: date,
    mood: 3,
    updatedAt: `${date}T06:00:00.000Z`,
    scores: [{ areaId: SLEEP, score, target: 10, weight: 1 }],
    ...fields,
  },
});

const radio = (page, name) => page.getByRole('radio', { name });
const image = (page, name) => page.getByRole('img', { name, exact: true });

/** Pairs of chart labels whose boxes touch. */
function touchingLabels() {
  const labels = [...document.querySelectorAll('svg text, [role="img"] > :not(:empty, :has(*))')]
    .map((label) => ({ text: label.textContent, box: label.getBoundingClientRect() }))
    .filter(({ box }) => box.width > 0);
  if (!labels.some(({ text }) => text === 'Mon')) return ['No weekday label was found'];
  return labels.flatMap(({ text, box: a }, index) =>
    labels
      .slice(index + 1)
      .filter(
        ({ box: b }) =>
          a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom,
      )
      .map((other) => `${text} and ${other.text}`),
  );
}

test('acceptance 8: for a free member Month and Year are locked, and open the Paywall', async ({
  device,
  page,
}) => {
  await device.start({}, '/analytics');
  await expect(device.text('Check in to see trends')).toBeVisible();
  await expectAccessible(page);
  for (const range of ['Month', 'Year']) {
    await radio(page, `${range}, locked, needs Pro`).tap();
    await expect(page).toHaveURL('/pro');
    await page.goBack();
    await expect(radio(page, 'Week')).toBeChecked();
  }

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Home' }).tap();
  await device.checkIn(10);
  await page.getByRole('tab', { name: 'Analytics' }).tap();
  await expect(image(page, 'Overall score by day. Wed 6 Jan: 100.0')).toBeVisible();
  await expect(page.getByRole('table')).toBeHidden();
  await device.tap(/See Pro/);
  await expect(page).toHaveURL('/pro');
});

test('buying Pro from a locked range shows that range, and cancelling keeps the place', async ({
  device,
  page,
}) => {
  await device.start({ days: 10 }, '/analytics');
  await expect(device.text('Faint bars have one check-in, too few to compare.')).toBeVisible();
  await device.tap('Earlier');
  await radio(page, 'Month, locked, needs Pro').tap();
  await device.tap('Back');
  await expect(device.text('24 Dec 2026 – 30 Dec 2026')).toBeVisible();

  await radio(page, 'Year, locked, needs Pro').tap();
  await device.tap('Buy');
  await device.tap('Confirm');
  await expect(radio(page, 'Year')).toBeChecked();
  await expect(device.text('7 Jan 2026 – 6 Jan 2027')).toBeVisible();

  const top = async (name) => (await page.getByRole('heading', { name }).boundingBox()).y;
  const drop = async () => (await top('Weekdays')) - (await top('Life areas'));
  expect(await drop()).toBeGreaterThan(0);
  await page.setViewportSize(TABLET);
  await expect.poll(drop).toBe(0);
});

test('the figures of a week, the week before and a year', async ({ device, page, server }) => {
  const member = await device.start({ pro: true });
  const trigger = { id: randomUUID(), name: 'Late scrolling', updatedAt: server.stamp() };
  const marked = { triggerIds: [trigger.id] };
  await pushAll(member, [
    { kind: 'triggers', record: { ...trigger, deletedAt: server.stamp() } },
    ...['02', '03', '04', '05'].map((day) => checkIn(`2026-11-${day}`, 9)),
    checkIn('2026-12-22', 7),
    checkIn('2026-12-27', 3, marked),
    checkIn('2026-12-29', 8),
    checkIn('2026-12-31', 6, marked),
    checkIn('2027-01-03', 0, marked),
    checkIn('2027-01-05', 0, {
      scores: [
        { areaId: SLEEP, score: 9, target: 10, weight: 1 },
        { areaId: DEEP_WORK, score: 7, target: 5, weight: 1 },
        { areaId: NUTRITION, score: 1, target: 7, weight: 1, counted: false },
      ],
    }),
    checkIn(addDays(TODAY, 1), 10, { updatedAt: server.stamp() }),
  ]);
  await member.put(`/areas/${DEEP_WORK}`, {
    name: 'Focus',
    target: 9,
    weight: 1,
    order: 1,
    updatedAt: server.stamp(),
    deletedAt: server.stamp(),
  });
  await page.goto('/analytics');

  const tile = (name) => page.getByRole('group', { name, exact: true });
  await expect(tile('Average, 51.7, −3.3 vs prior')).toBeVisible();
  await expect(tile('Check-ins, 3, of 7 days')).toBeVisible();
  await expect(tile('Best day, 95.0, Tue 5 Jan')).toBeVisible();
  for (const name of [
    'Overall score by day. Thu 31 Dec: 60.0; Sun 3 Jan: 0.0; Tue 5 Jan: 95.0',
    'Sleep: average 5.0, target 10',
    'Focus: average 7.0, target 5',
    'Monday: no check-ins',
    'Tuesday: average 81.7',
    'Sunday: average 15.0, the weakest day',
    'Late scrolling: 2 of 3 check-ins',
  ])
    await expect(image(page, name)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Nutrition/ })).toBeHidden();
  await expect(page.getByTestId('score-line')).not.toHaveAttribute('d', /L/);
  await expect(device.text('Based on the 28 days to 6 Jan.')).toBeVisible();
  await expect(device.button('Later')).toBeDisabled();
  await expectAccessible(page);

  await device.tap('Earlier');
  await expect(device.text('24 Dec 2026 – 30 Dec 2026')).toBeVisible();
  await expect(tile('Average, 55.0, −15.0 vs prior')).toBeVisible();
  await device.tap('Earlier');
  await device.tap('Earlier');
  await expect(device.text('No check-ins in these dates')).toBeVisible();

  await radio(page, 'Year').tap();
  await expect(device.text('7 Jan 2026 – 6 Jan 2027')).toBeVisible();
  await expect(device.button('Earlier')).toBeDisabled();
  await expect(image(page, 'Sleep: average 6.9, target 10')).toBeVisible();
  await expect(page.getByRole('row')).toHaveText(
    [
      'Month Average Change',
      'Jan 2027 2 check-ins 47.5 —',
      'Dec 2026 Drifted 4 check-ins 60.0 −30.0',
      'Nov 2026 4 check-ins 90.0 —',
    ],
    { useInnerText: true },
  );
});

test('case 11: check-ins around a leap day are three joined points and a streak of 3', async ({
  device,
  page,
}) => {
  await device.setTime('2028-03-01T20:00:00Z');
  await device.start({ days: 3 });
  await expect(page.getByRole('group', { name: 'Streak, 3, days', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Analytics' }).tap();
  await expect(
    page.getByRole('img', { name: /Mon 28 Feb: [\d.]+; Tue 29 Feb: [\d.]+; Wed 1 Mar: [\d.]+$/ }),
  ).toBeVisible();
  await expect(page.getByTestId('score-line')).toHaveAttribute('d', /^M[^ML]+L[^ML]+L[^ML]+$/);
});

test('labels never touch, and Year gives way to Week when Pro lapses', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ pro: true, days: 400, missed: 0.1 }, '/analytics');
  for (const cramped of [false, true]) {
    for (const [range, days] of Object.entries({ Week: 7, Month: 30, Year: 365 })) {
      await radio(page, range).tap();
      await expect(device.text(`of ${days} days`)).toBeVisible();
      await expect(page.getByTestId('score-line')).toBeVisible();
      if (cramped) await expectToHoldWhenCramped(page);
      await expect.poll(() => page.evaluate(touchingLabels)).toEqual([]);
    }
  }

  await member.change({ proExpiresAt: server.stamp(60_000) });
  const synced = page.waitForResponse(/sync\/pull/);
  await page.reload();
  await synced;
  await radio(page, 'Year').tap();
  await expect(radio(page, 'Year')).toBeChecked();
  await page.clock.fastForward(60_000);
  await expect(radio(page, 'Week')).toBeChecked();
  await expect(device.text('of 7 days')).toBeVisible();
  await expect(page).toHaveURL('/analytics');
});
