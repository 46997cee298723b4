import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { root, run } from './run.js';

const PNPM = 'npx --yes pnpm@10.34.11';
const NOT_SOURCE = /^(node_modules|dist|generated|android|ios|test|testing|\..*)$|\.test\.tsx?$/;

/** @param {string} path @returns {string[]} */
function filesIn(path) {
  if (NOT_SOURCE.test(basename(path))) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];
}

/**
 * Does the work unless its output exists and its inputs are as they were last time.
 * @param {{ name: string, inputs: string[], output: string }} step
 * @param {() => void} work
 */
function unlessCurrent({ name, inputs, output }, work) {
  const hash = createHash('sha256');
  for (const file of ['pnpm-lock.yaml', ...inputs].flatMap((input) => filesIn(join(root, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  const receipt = join(root, '.cache', `${name}.done`);
  if (
    existsSync(join(root, output)) &&
    existsSync(receipt) &&
    readFileSync(receipt, 'utf8') === digest
  )
    return;
  console.log(`Preparing the ${name}…`);
  rmSync(receipt, { force: true });
  work();
  mkdirSync(join(root, '.cache'), { recursive: true });
  writeFileSync(receipt, digest);
}

export function install() {
  unlessCurrent({ name: 'packages', inputs: [], output: 'node_modules/.modules.yaml' }, () =>
    run(`${PNPM} install --frozen-lockfile --prod=false --config.confirmModulesPurge=false`),
  );
  unlessCurrent(
    {
      name: 'client',
      inputs: ['lib/core', 'lib/contract'],
      output: 'lib/contract/generated/client.ts',
    },
    () => run('tsx generate.ts', { cwd: 'lib/contract' }),
  );
}

function buildServer() {
  install();
  unlessCurrent(
    {
      name: 'server',
      inputs: ['package.json', 'lib', 'apps/server'],
      output: 'dist/server/cli.js',
    },
    () => run('tsx build.ts', { cwd: 'apps/server' }),
  );
}

export function build() {
  buildServer();
  unlessCurrent(
    {
      name: 'web app',
      inputs: ['package.json', 'lib/core', 'lib/contract', 'apps/mobile'],
      output: 'dist/web/index.html',
    },
    () => {
      run('expo export --platform web --output-dir dist/web', { cwd: 'apps/mobile' });
      run('tsx tooling/finish-web.ts', { cwd: 'apps/mobile' });
    },
  );
}
