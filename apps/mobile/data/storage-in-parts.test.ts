import { expect, test } from 'vitest';
import { storageInParts } from './storage-in-parts';

/** Stores UTF-8 and reads at most 2 MB, as Android does. It dies after `writesLeft` writes. */
function android() {
  const rows = new Map();
  const phone = { rows, writesLeft: Infinity };
  const write = async (apply) => {
    if (phone.writesLeft-- <= 0) throw new Error('Killed');
    apply();
  };
  phone.storage = storageInParts({
    async getItem(key) {
      if (rows.get(key)?.length > 2_000_000) throw new Error('Row too big');
      return rows.get(key)?.toString() ?? null;
    },
    setItem: (key, text) => write(() => rows.set(key, Buffer.from(text))),
    multiRemove: (keys) => write(() => keys.forEach((key) => rows.delete(key))),
    getAllKeys: async () => [...rows.keys()],
  });
  return phone;
}

const LONG = `x${'😀'.repeat(600_000)}`;
const OTHER = '日'.repeat(900_000);

test('a value too long for Android comes back whole, and leaves nothing behind', async () => {
  const { storage, rows } = android();
  for (const text of [LONG, OTHER, 'short', LONG]) {
    await storage.update('key', () => text);
    expect((await storage.get('key')) === text).toBe(true);
    expect(await storage.keys()).toEqual(['key']);
  }
  await storage.remove(['key']);
  expect(rows.size).toBe(0);
});

test.each([0, 1, 2, 3])(
  'a kill after %i writes leaves the old value or the new',
  async (writes) => {
    const phone = android();
    await phone.storage.update('key', () => LONG);
    phone.writesLeft = writes;
    await expect(phone.storage.update('key', () => OTHER)).rejects.toThrow('Killed');
    expect([LONG, OTHER].indexOf(await phone.storage.get('key'))).toBe(writes < 3 ? 0 : 1);
  },
);
