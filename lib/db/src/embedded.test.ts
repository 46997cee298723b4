import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

test('the embedded database syncs each commit, vacuums itself, admits one process, and outlives a stale lock', async () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'habit-'));
  onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  const onError = vi.fn();
  const database = await openEmbedded(dataDir, onError);
  await expect(openEmbedded(dataDir, onError)).rejects.toThrow(`in use by process ${process.pid}`);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (const name of ['a', 'b', 'c']) {
    fsync.mockClear();
    await database.query('insert into secrets values ($1, $1)', [name]);
    expect(fsync).toHaveBeenCalled();
  }

  await database.query(
    "insert into rate_limits select n, null, 1, '2027-01-06' from generate_series(1, 100) n",
    [],
  );
  const analysed = () => {
    vi.advanceTimersToNextTimer();
    return database.query(
      "select distinct tablename from pg_stats where schemaname = 'public'",
      [],
    );
  };
  await expect
    .poll(analysed, { interval: 300, timeout: 30_000 })
    .toEqual([{ tablename: 'rate_limits' }]);
  await database.close();
  expect(onError).not.toHaveBeenCalled();

  fs.writeFileSync(join(dataDir, 'server.pid'), '2147483646');
  const reopened = await openEmbedded(dataDir, onError);
  expect(await reopened.query('select name from secrets', [])).toHaveLength(3);
  await reopened.close();
});
