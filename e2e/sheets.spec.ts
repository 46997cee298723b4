import { expect, test } from './support/test';

test('Back, a reload and a swipe ask before typed text is lost', async ({ device, page }) => {
  await device.start();
  await device.openFromMenu('Rules');
  await device.tap('Add a rule');
  const field = page.getByRole('textbox', { name: 'Rule' });
  await field.fill('No phone in bed');

  await page.evaluate(() => history.back());
  await device.tap('Keep editing');
  await expect(page).toHaveURL('/rules');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  expect((await asked).type()).toBe('beforeunload');
  await (await asked).dismiss();

  await device.swipe(page.getByRole('dialog').getByRole('heading').first(), { y: 120 });
  await device.tap('Keep editing');
  await expect(field).toHaveValue('No phone in bed');

  await page.evaluate(() => history.back());
  await device.tap('Discard');
  await expect(field).toBeHidden();
  await expect(page).toHaveURL('/rules');
  await page.goBack();
  await expect(device.button('Check in')).toBeVisible();
});

test('Back closes a sheet or the drawer, and the screen stays', async ({ device, page }) => {
  await device.start();
  await page.getByRole('tab', { name: 'Community' }).tap();
  for (const opener of ['New post', 'Menu']) {
    await device.tap(opener);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.evaluate(() => history.back());
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page).toHaveURL('/community');
  }
  await page.goBack();
  await expect(device.button('Check in')).toBeVisible();
});

test('dragging arrives on the next visit after its download failed', async ({ device, page }) => {
  const download = /DraggableList/;
  await page.route(download, (route) => route.abort());
  await device.start();
  const failed = page.waitForEvent('requestfailed', (request) => download.test(request.url()));
  await device.openFromMenu('Areas');
  await failed;
  await page.goBack();

  await page.unroute(download);
  await device.openFromMenu('Areas');
  await expect(page.getByTestId('drag-handle').first()).toBeVisible();
});
