import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { userPrefix } from '@/data/storage';
import { storage } from './storage';

export interface OpenFile {
  uri: string;
  close(): void;
}

/** Paths are relative and start with `userPrefix`. They are resolved at each use, as the iOS container moves. */
export interface Files {
  /** Takes a copy of what the picker gave, which is only cache. */
  copyIn(path: string, uri: string): Promise<void>;
  write(path: string, bytes: ArrayBuffer): Promise<void>;
  /** For showing. Undefined if the file is gone. */
  open(path: string): Promise<OpenFile | undefined>;
  /** For a multipart form. Undefined if the file is gone. */
  formPart(path: string): Promise<Blob | undefined>;
  remove(path: string): Promise<void>;
  /** Removes the files of users whose records are no longer on this device, and all temporary copies. */
  removeLeftovers(): Promise<void>;
  /** Hands a file to the user: the share sheet on a phone, a download in a browser. */
  offer(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void>;
}

const EXPORTS = 'exports';
const TEMPORARY_FOLDERS = [EXPORTS, 'ImagePicker'];

const fileAt = (path: string): File => new File(Paths.document, path);

function withFolder(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function removeIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const files: Files = {
  copyIn: (path, uri) => new File(uri).copy(withFolder(fileAt(path)), { overwrite: true }),
  write: async (path, bytes) => withFolder(fileAt(path)).write(new Uint8Array(bytes)),
  async open(path) {
    const { exists, uri } = fileAt(path);
    return exists ? { uri, close: () => undefined } : undefined;
  },
  async formPart(path) {
    const { exists, uri, name } = fileAt(path);
    // React Native's FormData takes this in place of a Blob, and streams the file from disk.
    return exists
      ? ({ uri, name, type: 'application/octet-stream' } as unknown as Blob)
      : undefined;
  },
  remove: async (path) => removeIfThere(fileAt(path)),
  async removeLeftovers() {
    for (const name of TEMPORARY_FOLDERS) removeIfThere(new Directory(Paths.cache, name));
    const users = new Directory(Paths.document, userPrefix('any')).parentDirectory;
    const keys = await storage.keys();
    for (const folder of users.exists ? users.list() : [])
      if (!keys.some((key) => key.startsWith(userPrefix(folder.name)))) folder.delete();
  },
  async offer(name, mimeType, bytes) {
    const file = withFolder(new File(Paths.cache, EXPORTS, name));
    file.write(new Uint8Array(bytes));
    await shareAsync(file.uri, { mimeType });
  },
};
