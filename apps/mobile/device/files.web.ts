import { del, get, set } from 'idb-keyval';
import { database, durably } from './database.web';
import type { Files } from './files';

const DOWNLOAD_START_MS = 60_000;

// Bytes, because Safari's private windows can't store a Blob.
const write: Files['write'] = (path, bytes) => set(path, bytes, durably);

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
  remove: (path) => del(path, durably),
  removeLeftovers: async () => undefined,
  async offer(name, type, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
