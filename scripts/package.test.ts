import { execSync } from 'node:child_process';
import { cpSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT, scratchFolder } from '../apps/server/testing/command';
import manifest from '../package.json';

// The fonts lie under a path with node_modules in it, and dist is ignored by git.
test('the package holds every built file', () => {
  // In the workspace itself, npm would first read all of node_modules.
  const cwd = scratchFolder();
  for (const name of ['dist', '.gitignore'])
    cpSync(join(ROOT, name), join(cwd, name), { recursive: true });
  writeFileSync(join(cwd, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const [{ files }] = JSON.parse(execSync('npm pack --dry-run --json', { cwd, encoding: 'utf8' }));
  const packed = files.map(({ path }) => path).filter((path) => path.startsWith('dist/'));
  const built = readdirSync(join(cwd, 'dist'), { recursive: true })
    .map((name) => `dist/${name}`)
    .filter((path) => statSync(join(cwd, path)).isFile());
  expect(packed.sort()).toEqual(built.sort());
  expect(packed).toEqual(
    expect.arrayContaining([manifest.bin['habit-dashboard'], expect.stringMatching(/\.ttf$/)]),
  );
});
