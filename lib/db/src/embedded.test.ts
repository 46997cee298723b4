import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbedded } from './embedded';

test('the embedded database syncs each commit, admits one process, and outlives a stale lock', async () => {
  const dataDir = fs.mkdtempSync(join(tmpdir(), 'habit-'));
  onTestFinished(() => fs.rmSync(dataDir, { recursive: true }));
  const database = await openEmbedded(dataDir);
  await expect(openEmbedded(dataDir)).rejects.toThrow(`in use by process ${process.pid}`);

  const fsync = vi.spyOn(fs, 'fsyncSync');
  for (const name of ['a', 'b', 'c']) {
    fsync.mockClear();
    await database.query('insert into secrets values ($1, $1)', [name]);
    expect(fsync).toHaveBeenCalled();
  }
  await database.close();

  fs.writeFileSync(join(dataDir, 'server.pid'), '2147483646');
  const reopened = await openEmbedded(dataDir);
  expect(await reopened.query('select name from secrets', [])).toHaveLength(3);
  await reopened.close();
});
