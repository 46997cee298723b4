import { expect, type Page } from '@playwright/test';
import type { Device } from './device';

export async function chooseFile(
  device: Device,
  buffer: Buffer,
  mimeType = 'image/jpeg',
): Promise<void> {
  const [chooser] = await Promise.all([
    device.page.waitForEvent('filechooser'),
    device.tap('Choose an image'),
  ]);
  await chooser.setFiles({ name: 'chosen', mimeType, buffer });
}

/** From the Goals screen. */
export async function addGoal(device: Device, title: string, image: Buffer): Promise<void> {
  await device.tap('Add a goal');
  await device.page.getByRole('textbox', { name: 'Title' }).fill(title);
  await chooseFile(device, image);
  await expect(device.button('Remove image')).toBeVisible();
  await device.tap('Save');
  await expect(device.button('Save')).toBeHidden();
}

/** The keys in the browser's database that contain `part`. */
export async function storedKeys(page: Page, part: string): Promise<string[]> {
  const keys = await page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const opening = indexedDB.open('habit-dashboard');
        opening.onsuccess = () => {
          const reading = opening.result.transaction('values').objectStore('values').getAllKeys();
          reading.onsuccess = () => resolve(reading.result);
        };
      }),
  );
  return keys.map(String).filter((key) => key.includes(part));
}
