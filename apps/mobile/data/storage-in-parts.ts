import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { createQueue } from './queue';
import type { Storage } from './storage';

/** Android can't read back a value over about 2 MB, and a character takes up to three bytes. */
const MAX_PART_LENGTH = 500_000;
const PART = '#part/';
/** Stored in place of a long value: the set that holds its parts, and their number. */
const POINTER = /^#parts ([ab]) (\d+)$/;

type Backend = Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'multiRemove' | 'getAllKeys'>;

function split(text: string): string[] {
  const parts = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + MAX_PART_LENGTH;
    // Half an emoji wouldn't survive being stored.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(text.slice(start, end));
  }
  return parts;
}

/** A phone's storage. A long value's parts go beside the old ones, and one last write switches over. */
export function storageInParts(backend: Backend): Storage {
  const inTurn = createQueue();

  async function read(key: string): Promise<{ text: string | null; set?: string }> {
    const text = await backend.getItem(key);
    const [, set, count] = POINTER.exec(text ?? '') ?? [];
    if (!set) return { text };
    const parts = await Promise.all(
      Array.from({ length: Number(count) }, (_, index) =>
        backend.getItem(key + PART + set + index),
      ),
    );
    return { text: parts.join(''), set };
  }

  async function removeStartingWith(starts: string[]): Promise<void> {
    const keys = (await backend.getAllKeys()).filter((key) =>
      starts.some((start) => key.startsWith(start)),
    );
    if (keys.length > 0) await backend.multiRemove(keys);
  }

  async function update(key: string, change: (stored: string | null) => string): Promise<void> {
    const before = await read(key);
    const text = change(before.text);
    if (text.length <= MAX_PART_LENGTH) await backend.setItem(key, text);
    else {
      const set = before.set === 'a' ? 'b' : 'a';
      const parts = split(text);
      for (const [index, part] of parts.entries())
        await backend.setItem(key + PART + set + index, part);
      await backend.setItem(key, `#parts ${set} ${parts.length}`);
    }
    if (before.set) await removeStartingWith([key + PART + before.set]);
  }

  return {
    get: (key) => inTurn(async () => (await read(key)).text),
    update: (key, change) => inTurn(() => update(key, change)),
    remove: (keys) =>
      inTurn(async () => {
        await removeStartingWith(keys.map((key) => key + PART));
        if (keys.length > 0) await backend.multiRemove(keys);
      }),
    keys: async () => (await backend.getAllKeys()).filter((key) => !key.includes(PART)),
    // A phone runs one copy of the app.
    watch: () => () => undefined,
  };
}
