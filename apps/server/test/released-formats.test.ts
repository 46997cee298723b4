import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { emptyInstance, runCommand, signIn, startCommand } from '../testing/command';

// Each folder was written by that release. Add one for a new format, and never change one.
const FIXTURES = fileURLToPath(new URL('fixtures', import.meta.url));

describe.each(readdirSync(FIXTURES))('data written by release %s', (release) => {
  const file = (name) => `${FIXTURES}/${release}/${name}`;

  async function expectToBeWhole(settings) {
    const { exportedAt: _, ...written } = JSON.parse(readFileSync(file('export.json'), 'utf8'));
    const member = await signIn(await startCommand(settings), 'login');
    const { reports, dueReports: _due, ...rest } = written;
    const opened = (await member.get('/me/export')).body;
    expect(opened).toMatchObject(rest);
    // The server adds reports by itself as periods end.
    expect(opened.reports).toEqual(
      expect.arrayContaining(
        reports.map((report) =>
          expect.objectContaining({ id: report.id, periodStart: report.periodStart }),
        ),
      ),
    );
  }

  test('its backup is restored whole', async () => {
    const settings = await emptyInstance();
    expect(await runCommand(settings, 'restore', file('backup.jsonl.gz'))).toMatchObject({
      code: 0,
    });
    await expectToBeWhole(settings);
  });

  test.runIf(process.env.TEST_DATABASE === 'pglite')('its data folder opens whole', async () => {
    const settings = await emptyInstance();
    execFileSync('tar', ['-xf', '-'], {
      cwd: settings.DATA_DIR,
      input: brotliDecompressSync(readFileSync(file('data-folder.tar.br'))),
    });
    await expectToBeWhole(settings);
  });
});
