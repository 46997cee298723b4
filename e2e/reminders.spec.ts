import { expectAccessible, expectToHoldWhenCramped } from './support/accessibility';
import { expect, test } from './support/test';

test('the web says that reminders need the phone app, and keeps their settings for it', async ({
  device,
  page,
}) => {
  const member = await device.start({}, '/settings');
  const time = page.getByLabel('Reminder time');
  await expect(device.text(/^Reminders need the phone app/)).toBeVisible();
  await page.getByRole('switch', { name: 'Daily reminder' }).tap();
  await time.fill('07:05');
  await time.fill('');
  await time.blur();
  await expect(time).toHaveValue('07:05');
  await expect
    .poll(async () => (await member.get('/me')).body)
    .toMatchObject({ remindersOn: true, reminderTime: '07:05' });
  await expectAccessible(page);
  await expectToHoldWhenCramped(page);
});
