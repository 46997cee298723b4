import { spawnSync } from 'node:child_process';
import { delimiter, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** Expo's commands would otherwise call its servers. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * Runs a command line with the workspace's tools at hand, and exits if it fails.
 * @param {string} command
 * @param {{ cwd?: string, env?: Record<string, string> }} [options] `cwd` is from the root.
 */
export function run(command, { cwd = '.', env = {} } = {}) {
  const folder = resolve(root, cwd);
  const bins = [folder, root].map((base) => join(base, 'node_modules', '.bin'));
  const PATH = [...bins, process.env.PATH].join(delimiter);
  const { status } = spawnSync(command, {
    cwd: folder,
    env: { ...process.env, ...expoEnvironment, PATH, ...env },
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}
