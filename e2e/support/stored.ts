import type { Page } from '@playwright/test';

/** Cuts short each stored value whose key matches, as a failing disk might. */
export function damageStored(page: Page, pattern: RegExp): Promise<void> {
  return page.evaluate(
    (pattern) =>
      new Promise<void>((resolve) => {
        indexedDB.open('habit-dashboard').onsuccess = ({ target }) => {
          const transaction = (target as IDBOpenDBRequest).result.transaction(
            'values',
            'readwrite',
          );
          const request = transaction.objectStore('values').openCursor();
          request.onsuccess = () => {
            const cursor = request.result;
            if (cursor && pattern.test(String(cursor.key)))
              cursor.update(cursor.value.slice(0, -9));
            cursor?.continue();
          };
          transaction.oncomplete = () => resolve();
        };
      }),
    pattern,
  );
}

/** Makes every write fail as it does on a full disk. Resolves with the way to make room again. */
export async function fillDisk(page: Page): Promise<() => Promise<void>> {
  const put = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
    return put;
  });
  return () => page.evaluate((put) => void (IDBObjectStore.prototype.put = put), put);
}

/** Stores values as the app does, on a page where the app has opened its database. */
export function putStored(page: Page, values: Record<string, string>): Promise<void> {
  return page.evaluate(
    (values) =>
      new Promise<void>((resolve) => {
        indexedDB.open('habit-dashboard').onsuccess = ({ target }) => {
          const writing = (target as IDBOpenDBRequest).result.transaction('values', 'readwrite');
          for (const [key, text] of Object.entries(values))
            writing.objectStore('values').put(text, key);
          writing.oncomplete = () => resolve();
        };
      }),
    values,
  );
}
