/** The device's disk. A promise resolves only once the write has finished. */
export interface Storage {
  get(key: string): Promise<string | null>;
  /** Reads, changes and writes one value, with no other write in between. */
  update(key: string, change: (stored: string | null) => string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Reports keys that another tab has written. Returns the way to stop. */
  watch(listener: (key: string) => void): () => void;
}

/** Everything that belongs to a user is stored under this, so that signing out can remove it. */
export function userPrefix(userId: string): string {
  return `user/${userId}/`;
}

export async function usersWithData(storage: Storage): Promise<string[]> {
  const ids = (await storage.keys()).flatMap((key) => /^user\/([^/]+)\//.exec(key)?.[1] ?? []);
  return [...new Set(ids)];
}

export async function removeUserData(storage: Storage, userId: string): Promise<void> {
  await storage.remove((await storage.keys()).filter((key) => key.startsWith(userPrefix(userId))));
}
