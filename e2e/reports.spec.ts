import { startFakeModel, wellWritten } from '@habit/server/testing/fake-model';
import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test } from './support/test';

test('acceptance 11: with 2 check-ins this week, Generate says "Not enough data yet"', async ({
  device,
  page,
}) => {
  const member = await device.start({ pro: true, days: 2 }, '/reports');
  await expect(device.text('No reports yet')).toBeVisible();
  await device.tap('Generate now');
  await expect(device.text('Not enough data yet')).toBeVisible();
  await expect(device.text('A report needs 4 check-ins, and this period has 2.')).toBeVisible();
  await expectAccessible(page);

  await page.route('**/api/reports/generate', async (route) => {
    await member.change({ proExpiresAt: null });
    await route.continue();
  });
  await device.tap('Generate now');
  await expect(page).toHaveURL('/pro');
  await expect(device.button('Buy')).toBeVisible();
  await device.tap('Back');
  await expect(device.text('Reports are part of Pro')).toBeVisible();
});

test('a report is generated once, and can be read again offline', async ({ device, page }) => {
  await device.start({ pro: true, days: 70, rules: 3, tasks: 4, triggers: 2 });
  await page.context().setOffline(true);
  await device.openFromMenu('Reports');
  await expect(page.getByRole('heading', { name: 'Offline' })).toBeVisible();
  await page.context().setOffline(false);
  await page.getByRole('radio', { name: 'Last month' }).tap();
  await device.tap('Generate now');
  await expect(device.text(/^You checked in on 31 of 31 days/)).toBeVisible();
  for (const name of ['Summary', 'Strengths', 'Weak spots', 'Focus'])
    await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(device.text(/^Written by the built-in writer/)).toBeVisible();
  await expectAccessible(page);
  await device.tap('Back');
  await expect(device.button('Open report')).toBeVisible();
  await expect(device.button('Generate now')).toBeHidden();

  await page.context().setOffline(true);
  await expect(device.text('Offline')).toBeVisible();
  await page.getByRole('radio', { name: 'Last week' }).tap();
  await expect(device.button('Generate now')).toBeDisabled();
  await expectToHoldWhenCramped(page);
  await device.tap(/^December 2026/);
  await expect(device.text(/^You checked in on 31 of 31 days/)).toBeVisible();
  await expectToHoldWhenCramped(page);
});

test('once agreed to, a model writes; its failure can be retried', async ({
  device,
  page,
  server,
}) => {
  const model = await startFakeModel();
  Object.assign(server.context.config, model.settings);
  try {
    const member = await device.start({ pro: true, days: 10 }, '/reports');
    const consent = page.getByRole('switch', { name: /^Let a language model write/ });
    await consent.tap();
    await expect(device.text('Send report data to fake-model?')).toBeVisible();
    await device.tap('Agree');
    await expect(consent).toBeChecked();

    let refuse;
    const refusal = new Promise((resolve) => (refuse = () => resolve(503)));
    model.reply = () => refusal;
    await page.getByRole('radio', { name: 'Last week' }).tap();
    await device.tap('Generate now');
    await expect(device.text(/^Writing your report/)).toBeVisible();
    refuse();
    await expect(device.text("This report couldn't be written.")).toBeVisible();
    model.reply = wellWritten;
    await device.tap('Retry');
    await expect(device.text(/^Written by the language model fake-model/)).toBeVisible();

    await device.tap('Back');
    await consent.tap();
    await expect(consent).not.toBeChecked();
    expect((await member.get('/model-consent')).body.agreed).toBe(false);
  } finally {
    Object.assign(server.context.config, { MODEL_URL: undefined, MODEL_NAME: undefined });
    model.stop();
  }
});
