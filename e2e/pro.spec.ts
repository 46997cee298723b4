import { HOUR_MS, MINUTE_MS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test } from './support/test';

const AFFIRMATION = 'I keep my word to myself';

test('acceptance 10: after a sandbox purchase the ad is gone and Home shows the affirmation', async ({
  device,
  page,
}) => {
  const member = await device.start();
  await expect(device.text('Advertisement')).toBeVisible();
  await device.tap('Remove ads');
  await expect(page.getByRole('radio', { name: /Annual.*Save 33%.*\$39.99/ })).toBeChecked();
  await page.getByRole('radio', { name: /Monthly.*\$4.99/ }).tap();
  await expect(device.text(/^Renews at \$4.99 each month/)).toBeVisible();
  await expectAccessible(page);

  await device.tap('Buy');
  await expect(device.text('Sandbox purchase')).toBeVisible();
  await device.tap('Cancel');
  await expect(device.button('Buy')).toHaveAttribute('aria-busy', 'false');
  expect((await member.get('/me')).body.isPro).toBe(false);

  await device.tap('Buy');
  await device.tap('Confirm');
  await expect(device.button('Check in')).toBeVisible();
  await expect(device.text('Advertisement')).toBeHidden();
  expect((await member.get('/me')).body.proExpiresAt).toMatch(/^2027-02-06/);

  await device.openFromMenu('Affirmations');
  await device.tap('Add an affirmation');
  await page.getByRole('textbox', { name: 'Affirmation' }).fill(AFFIRMATION);
  await device.tap('Save');
  await device.tap('Back');
  await expect(page).toHaveURL('/');
  await expect(device.text(new RegExp(AFFIRMATION))).toBeVisible();
});

test('a purchase that fails to arrive leaves the member free until it is restored', async ({
  device,
  page,
}) => {
  const member = await device.start({}, '/pro');
  await device.tap('Restore');
  await expect(device.text('There is no current purchase to restore.')).toBeVisible();
  await page.route('**/api/billing/receipts', (route) => route.abort(), { times: 1 });
  await device.tap('Buy');
  await device.tap('Confirm');
  await expect(device.text(/^Your purchase hasn't reached the server/)).toBeVisible();
  expect((await member.get('/me')).body.isPro).toBe(false);

  const opened = page.context().waitForEvent('page');
  await device.tap('Privacy');
  const privacy = await opened;
  await expect(privacy.getByRole('heading', { name: 'What is stored' })).toBeVisible();
  await expectAccessible(privacy);
  await privacy.close();

  await expectToHoldWhenCramped(page);
  await device.tap('Restore');
  await expect(device.text('You have Pro')).toBeVisible();
  await page.goto('/settings');
  await expect(device.text('Until Thu 6 Jan 2028')).toBeVisible();
});

test("where the server sells nothing, the Paywall says that purchases aren't available", async ({
  device,
  page,
}) => {
  await page.route('**/api/billing', (route) => route.fulfill({ json: { store: null } }));
  await device.start({}, '/pro');
  await expect(device.text(/^Purchases aren't available/)).toBeVisible();
  await expect(device.button('Buy')).toBeHidden();
});

test('Pro ends on time while offline, and a rule added before then still syncs', async ({
  device,
  page,
  server,
}) => {
  const member = await device.start({ pro: true, rules: 10 });
  await member.change({ proExpiresAt: server.stamp(HOUR_MS) });
  await member.put(`/affirmations/${randomUUID()}`, {
    text: AFFIRMATION,
    updatedAt: server.stamp(),
  });
  await device.comeToForeground();
  await expect(device.text(new RegExp(AFFIRMATION))).toBeVisible();
  await page.context().setOffline(true);
  await device.openFromMenu('Rules & Triggers');
  await device.tap('Add a rule');
  await page.getByRole('textbox', { name: 'Rule' }).fill('The eleventh');
  await device.tap('Save');
  await expect(device.button('The eleventh')).toBeVisible();

  await device.setTime(server.stamp(HOUR_MS + MINUTE_MS));
  await device.comeToForeground();
  await expect(device.text('Read-only')).toHaveCount(1);
  await device.tap('Back');
  await expect(device.text('Advertisement')).toBeVisible();
  await expect(device.text(new RegExp(AFFIRMATION))).toBeHidden();

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await member.get('/rules')).body.items.filter(({ active }) => active))
    .toHaveLength(11);
  await expect(page).toHaveURL('/');
});
