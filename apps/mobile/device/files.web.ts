import { createStore, del, get, set } from 'idb-keyval';
import type { Files } from './files';

const DOWNLOAD_START_MS = 60_000;

// The store of `storage.web.ts`, so that removing a user's keys removes the files too.
const database = createStore('habit-dashboard', 'values');

// Bytes, because Safari's private windows can't store a Blob.
const write: Files['write'] = (path, bytes) => set(path, bytes, database);

async function read(path: string): Promise<Blob | undefined> {
  const bytes = await get<ArrayBuffer>(path, database);
  return bytes && new Blob([bytes]);
}

export const files: Files = {
  write,
  formPart: read,
  copyIn: async (path, uri) => write(path, await (await fetch(uri)).arrayBuffer()),
  async open(path) {
    const blob = await read(path);
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    return { uri, close: () => URL.revokeObjectURL(uri) };
  },
  remove: (path) => del(path, database),
  removeLeftovers: async () => undefined,
  async offer(name, type, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
