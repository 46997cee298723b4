import { readFileSync } from 'node:fs';
import { expectStreak } from './support/home';
import { putStored } from './support/stored';
import { expect, test } from './support/test';

// Written by that release, and never changed: ten days, the last of them unsent, and a draft.
const STORE_1_0_0 = JSON.parse(
  readFileSync(new URL('fixtures/1.0.0/device-store.json', import.meta.url), 'utf8'),
);

test('a device store written by release 1.0.0 opens whole, with no server', async ({
  device,
  page,
}) => {
  await page.route('**/api/**', (request) => request.abort());
  await page.goto('/');
  await expect(device.button('Sign in')).toBeVisible();
  await putStored(page, STORE_1_0_0);
  await page.reload();
  await expectStreak(page, 10);
  await expect(device.text('I finish what I start')).toBeVisible();

  await device.tap('Continue check-in');
  await expect(page.getByRole('slider')).toHaveCount(6);
  await expect(page.getByRole('slider', { name: 'Sleep' })).toHaveAttribute('aria-valuenow', '3');
  await expect(page.getByRole('textbox', { name: 'Win 1' })).toHaveValue('Only a draft');

  for (const [path, texts] of Object.entries({
    '/history/2027-01-05': ['Saved offline', '69.2 earned'],
    '/history/2027-01-04': ['Written on the tablet', 'Replaced version'],
    '/history/2026-12-27': ['Scored', 'No phone in bed', 'Read 20 pages'],
    '/goals': ['Sail'],
    '/settings': ['Ada', 'Saved on this device'],
  })) {
    await page.goto(path);
    for (const text of texts)
      await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }
});
