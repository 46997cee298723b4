import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { apiClient, type ApiClient } from './api-client';
import { createDatabase } from './postgres';
import { TEST_PASSWORD } from './test-server';

export const ROOT = fileURLToPath(new URL('../../..', import.meta.url));
const BUILT_COMMAND = [process.execPath, join(ROOT, 'dist/server/cli.js')];

export type Settings = Record<string, string> & { DATA_DIR: string };

export interface Ending {
  code: number | null;
  stdout: string;
  stderr: string;
}

interface Launched {
  child: ChildProcess;
  ended: Promise<Ending>;
  printed: () => string;
}

export interface Serving extends Launched {
  address: string;
  stop(signal?: NodeJS.Signals): Promise<Ending>;
}

/** A folder that is removed when the test ends. */
export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'habit-command-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Settings for an empty database of that kind. */
export async function emptyInstance(database = process.env.TEST_DATABASE): Promise<Settings> {
  const DATA_DIR = scratchFolder();
  return database === 'postgres'
    ? { DATA_DIR, DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL!) }
    : { DATA_DIR };
}

/** It gets a process group of its own, as in a terminal, and none of the developer's settings. */
function launch([program, ...args]: string[], settings: Settings): Launched {
  const { PATH, HOME } = process.env;
  const child = spawn(program!, args, {
    cwd: settings.DATA_DIR,
    env: { PATH, HOME, PORT: '0', npm_config_update_notifier: 'false', ...settings },
    detached: true,
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  let running = true;
  const ended = once(child, 'close').then(([code]) => {
    running = false;
    return { code: code as number | null, ...output };
  });
  onTestFinished(async () => {
    if (running) process.kill(-child.pid!, 'SIGKILL');
    await ended;
  });
  return { child, ended, printed: () => output.stdout };
}

/** Runs the built `habit-dashboard` to its end. */
export function runCommand(settings: Settings, ...args: string[]): Promise<Ending> {
  return launch([...BUILT_COMMAND, ...args], settings).ended;
}

/** Starts the built server, or another command line that serves, and waits for its address. */
export function startCommand(settings: Settings, commandLine = BUILT_COMMAND): Promise<Serving> {
  const launched = launch(commandLine, settings);
  const { child, ended, printed } = launched;
  const stop = (signal: NodeJS.Signals = 'SIGTERM'): Promise<Ending> => {
    child.kill(signal);
    return ended;
  };
  return new Promise((resolve, reject) => {
    child.stdout!.on('data', () => {
      const [, address] = /running at (\S+)\n/.exec(printed()) ?? [];
      if (address) resolve({ ...launched, address, stop });
    });
    void ended.then(({ stderr }) => reject(new Error(`It did not start: ${stderr}`)));
  });
}

export async function signIn(
  { address }: Serving,
  how: 'register' | 'login',
  email = 'ada@example.com',
): Promise<ApiClient> {
  const { body } = await apiClient(address).post(`/auth/${how}`, {
    email,
    password: TEST_PASSWORD,
  });
  if (!body.accessToken) throw new Error(`Could not sign in: ${JSON.stringify(body)}`);
  return apiClient(address, async () => ({ authorization: `Bearer ${body.accessToken}` }));
}
