import type { Storage } from './storage';

/** Each step takes a value, with its key, from the version at its index plus one to the next. */
const MIGRATIONS: ((value: unknown, key: string) => unknown)[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export class UnreadableValueError extends Error {}

/** An old tab must leave alone what a newer release has written. */
export class NewerFormatError extends Error {}

function parse(text: string): { version: number; value: object } {
  try {
    const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
    if (typeof version === 'number' && typeof value === 'object' && value !== null)
      return { version, value };
  } catch (cause) {
    throw new UnreadableValueError('A stored value is not JSON', { cause });
  }
  throw new UnreadableValueError('A stored value has no version');
}

function decode<Value>(key: string, text: string | null): Value | undefined {
  if (text === null) return undefined;
  const { version, value } = parse(text);
  if (version > FORMAT_VERSION)
    throw new NewerFormatError('A stored value is from a newer release');
  return MIGRATIONS.slice(version - 1).reduce<unknown>(
    (older, migrate) => migrate(older, key),
    value,
  ) as Value;
}

function encode(value: object): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

export async function readValue<Value extends object>(
  storage: Storage,
  key: string,
): Promise<Value | undefined> {
  return decode<Value>(key, await storage.get(key));
}

export function writeValue(storage: Storage, key: string, value: object): Promise<void> {
  return storage.update(key, () => encode(value));
}

/** Changes what is on disk, not a copy in memory, so that two tabs can't overwrite each other. */
export async function updateValue<Value extends object>(
  storage: Storage,
  key: string,
  change: (stored: Value | undefined) => Value,
): Promise<Value> {
  let value!: Value;
  await storage.update(key, (text) => encode((value = change(decode<Value>(key, text)))));
  return value;
}
