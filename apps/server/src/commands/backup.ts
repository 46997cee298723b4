import { dump } from '@habit/db/backup/dump';
import { totalOf, type RowCounts } from '@habit/db/backup/format';
import { load, startNewEpoch } from '@habit/db/backup/load';
import type { Database } from '@habit/db/database';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { promisify } from 'node:util';
import { createGunzip, gzip } from 'node:zlib';
import { rootCause } from '../logger';

const compress = promisify(gzip);

const REASONS: Record<string, string> = {
  EEXIST: 'it already exists; choose another name',
  ENOENT: 'there is no such file or folder',
  Z_BUF_ERROR: 'it is incomplete',
  Z_DATA_ERROR: 'it is damaged, or not a Habit Dashboard backup',
};

function failureTo(action: string): (error: unknown) => never {
  return (error) => {
    const { code = '', message } = rootCause(error);
    throw new Error(`Can't ${action}: ${REASONS[code] ?? message}`, { cause: error });
  };
}

function summary(counts: RowCounts): string {
  const { users = 0 } = counts;
  return `${users} ${users === 1 ? 'account' : 'accounts'} (${totalOf(counts)} rows)`;
}

async function writeBackup(database: Database, path: string): Promise<RowCounts> {
  const file = await open(path, 'wx', 0o600);
  try {
    // Pieces of gzip, one after another, are one gzip file.
    const counts = await dump(database, async (lines) =>
      file.appendFile(await compress(`${lines.join('\n')}\n`)),
    );
    // A mistyped DATA_DIR opens a new, empty database, whose backup would look like a good one.
    if (!counts.users) throw new Error('there are no accounts; check DATA_DIR or DATABASE_URL');
    await file.sync();
    return counts;
  } catch (error) {
    await rm(path);
    throw error;
  } finally {
    await file.close();
  }
}

/** Node's readline would also end a line at U+2028, which users' text can hold. */
async function* linesOf(file: FileHandle): AsyncIterableIterator<string> {
  const text = createGunzip().setEncoding('utf8');
  file
    .createReadStream()
    .on('error', (error) => text.destroy(error))
    .pipe(text);
  let unfinished = '';
  for await (const chunk of text as AsyncIterable<string>) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    yield* lines;
  }
}

async function readBackup(database: Database, path: string, replace: boolean): Promise<RowCounts> {
  const file = await open(path);
  return load(database, linesOf(file), { replace }).finally(() => file.close());
}

export async function backUp(database: Database, path: string): Promise<void> {
  const counts = await writeBackup(database, path).catch(failureTo(`back up to ${path}`));
  console.log(`Saved ${summary(counts)} to ${path}`);
}

export async function restore(database: Database, path: string, replace: boolean): Promise<void> {
  const counts = await readBackup(database, path, replace).catch(failureTo(`restore ${path}`));
  console.log(`Restored ${summary(counts)}. Devices will send back anything newer.`);
}

export async function announceRestore(database: Database): Promise<void> {
  await startNewEpoch(database.query);
  console.log('Every device will send its records again at its next sync.');
}
