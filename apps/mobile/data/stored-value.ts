import type { Storage } from './storage';

/** Each step takes a value, with its key, from the version at its index plus one to the next. */
const MIGRATIONS: ((value: unknown, key: string) => unknown)[] = [];

const FORMAT_VERSION = MIGRATIONS.length + 1;

/** The text of a value that can't be read is kept under its key with this added. */
export const SET_ASIDE = '#unreadable';

/** An old tab must leave alone what a newer release has written. */
export class NewerFormatError extends Error {}

class UnreadableValueError extends Error {
  constructor(readonly text: string) {
    super('A stored value is unreadable');
  }
}

export interface Recovery<Value> {
  /** Catches damage that is still JSON. */
  isSound?(value: Value): boolean;
  /** What takes the place of an unreadable value. It runs again if a crash comes before that is stored. */
  replacement?(): Promise<Value>;
}

function unwrap(text: string): { version?: unknown; value?: unknown } {
  try {
    return Object(JSON.parse(text)) as object;
  } catch {
    throw new UnreadableValueError(text);
  }
}

function decode<Value>(
  key: string,
  text: string | null,
  { isSound }: Recovery<Value>,
): Value | undefined {
  if (text === null) return undefined;
  const { version, value } = unwrap(text);
  if (typeof version !== 'number' || version < 1 || typeof value !== 'object')
    throw new UnreadableValueError(text);
  if (version > FORMAT_VERSION)
    throw new NewerFormatError('A stored value is from a newer release');
  if (value === null) return undefined;
  const current = MIGRATIONS.slice(version - 1).reduce<unknown>(
    (older, migrate) => migrate(older, key),
    value,
  ) as Value;
  if (isSound && !isSound(current)) throw new UnreadableValueError(text);
  return current;
}

function encode(value: object | null): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

async function setAside<Value extends object>(
  storage: Storage,
  key: string,
  { text }: UnreadableValueError,
  { replacement }: Recovery<Value>,
): Promise<void> {
  await storage.update(key + SET_ASIDE, (earlier) =>
    earlier && !earlier.endsWith(text) ? `${earlier}\n${text}` : earlier || text,
  );
  const replaced = encode((await replacement?.()) ?? null);
  // Another tab may have mended it, and written to it, in the meantime.
  await storage.update(key, (stored) => (stored === null || stored === text ? replaced : stored));
}

export async function readValue<Value extends object>(
  storage: Storage,
  key: string,
  recovery: Recovery<Value> = {},
): Promise<Value | undefined> {
  const read = async (): Promise<Value | undefined> =>
    decode(key, await storage.get(key), recovery);
  return read().catch((error: unknown) => {
    if (!(error instanceof UnreadableValueError)) throw error;
    return setAside(storage, key, error, recovery).then(read, (failure: unknown) => {
      // A full disk mustn't keep the app from opening. The next read or write tries again.
      console.warn('An unreadable value was not set aside', failure);
      return undefined;
    });
  });
}

export function writeValue(storage: Storage, key: string, value: object): Promise<void> {
  return storage.update(key, () => encode(value));
}

/** Changes what is on disk, not a copy in memory, so that two tabs can't overwrite each other. */
export async function updateValue<Value extends object>(
  storage: Storage,
  key: string,
  change: (stored: Value | undefined) => Value,
  recovery: Recovery<Value> = {},
): Promise<Value> {
  let value!: Value;
  const update = (): Promise<void> =>
    storage.update(key, (text) => encode((value = change(decode(key, text, recovery)))));
  await update().catch((error: unknown) => {
    if (!(error instanceof UnreadableValueError)) throw error;
    return setAside(storage, key, error, recovery).then(update);
  });
  return value;
}
