import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import {
  emptyInstance,
  ROOT,
  runCommand,
  signIn,
  startCommand,
} from '../apps/server/testing/command';
import { freePort } from '../apps/server/testing/postgres';
import { version } from '../package.json';

vi.setConfig({ testTimeout: 300_000 });

const npm = (...args) => ['npm', '--prefix', ROOT, '--silent', ...args];

async function expectRefusal(running, line) {
  const { code, stdout, stderr } = await running;
  expect({ code, stdout }).toEqual({ code: 1, stdout: '' });
  expect(stderr.split('\n')).toEqual([expect.stringMatching(line), '']);
}

test('--help, --version and a mistyped command open nothing', async () => {
  const settings = await emptyInstance();
  expect((await runCommand(settings, '--version')).stdout).toBe(`${version}\n`);
  expect((await runCommand(settings, '--help')).stdout).toMatch(/backup.*restore.*DATA_DIR/s);
  expect(await runCommand(settings, 'bakup', 'copy.gz')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Did you mean backup?'),
  });
  expect(await runCommand(settings, 'nonsense')).toMatchObject({ code: 1, stdout: '' });
  await expect(startCommand(settings, npm('start', '--', 'bakup'))).rejects.toThrow(
    'unknown command',
  );
  expect(readdirSync(settings.DATA_DIR)).toEqual([]);
});

test('what stops start-up is said in one line', async () => {
  const settings = await emptyInstance();
  const server = await startCommand(settings);
  const { port } = new URL(server.address);
  await expectRefusal(runCommand(settings), `in use by process ${server.child.pid}`);
  await expectRefusal(
    runCommand({ ...(await emptyInstance('postgres')), PORT: port }),
    `${port}: the port is in use`,
  );
  await expectRefusal(runCommand({ ...settings, PORT: 'eighty' }), /^PORT must be a number/);
  for (const TRUSTED_PROXIES of ['true', '1'])
    await expectRefusal(runCommand({ ...settings, TRUSTED_PROXIES }), /^TRUSTED_PROXIES must/);
  for (const [DATABASE_URL, line] of [
    ['mysql://127.0.0.1/habits', /^DATABASE_URL must look like postgres:/],
    [
      `postgres://ada:hunter2@127.0.0.1:${await freePort()}/x`,
      /^(?!.*hunter2).*DATABASE_URL.*ECONNREFUSED/,
    ],
    [new URL('missing', process.env.TEST_POSTGRES_URL).href, /DATABASE_URL.*does not exist/],
  ])
    await expectRefusal(runCommand({ ...settings, DATABASE_URL }), line);
  expect((await fetch(`${server.address}/api/health`)).status).toBe(200);
});

test('npm start stops cleanly on SIGTERM and on Ctrl-C, and a second one builds nothing', async () => {
  const settings = await emptyInstance();
  const lock = join(settings.DATA_DIR, 'server.pid');
  const builtAt = () =>
    ['node_modules/.modules.yaml', 'dist/server/cli.js', 'dist/web/index.html'].map(
      (path) => statSync(join(ROOT, path)).mtimeMs,
    );

  const first = await startCommand(settings, npm('start'));
  await signIn(first, 'register');
  expect(existsSync(lock)).toBe(true);
  expect(await first.stop('SIGTERM')).toMatchObject({ code: 0 });
  expect(existsSync(lock)).toBe(false);

  const before = builtAt();
  const second = await startCommand(settings, npm('start'));
  expect(second.printed()).toBe(`Habit Dashboard is running at ${second.address}\n`);
  expect(builtAt()).toEqual(before);
  await signIn(second, 'login');
  // A terminal sends Ctrl-C to the whole group.
  process.kill(-second.child.pid, 'SIGINT');
  expect(await second.ended).toMatchObject({ code: 0, stderr: '' });
  expect(existsSync(lock)).toBe(false);
});

test('pages and answers have security headers, and are compressed', async () => {
  const { address } = await startCommand(await emptyInstance('postgres'));
  const [, script] = /src="(.+?\.js)"/.exec(
    readFileSync(join(ROOT, 'dist/web/index.html'), 'utf8'),
  );
  const headersOf = async (path, encoding) => {
    const response = await fetch(address + path, { headers: { 'accept-encoding': encoding } });
    expect(response.status).toBe(200);
    await response.arrayBuffer();
    return Object.fromEntries(response.headers);
  };
  for (const path of ['/', '/check-in', script, '/api/openapi.json']) {
    for (const encoding of ['gzip', 'br']) {
      const headers = await headersOf(path, encoding);
      expect(headers).toMatchObject({
        'content-encoding': encoding,
        'content-security-policy': expect.stringContaining("script-src 'self';"),
        'x-content-type-options': 'nosniff',
        'x-frame-options': 'SAMEORIGIN',
        'referrer-policy': 'no-referrer',
        'cache-control': expect.stringMatching(
          path === script ? /immutable/ : /^no-(cache|store)$/,
        ),
      });
      expect(headers).not.toHaveProperty('x-powered-by');
    }
  }
});

test('npm run demo serves a Pro account with a year of entries, and leaves nothing', async () => {
  const settings = await emptyInstance();
  const demo = await startCommand({ ...settings, TMPDIR: settings.DATA_DIR }, npm('run', 'demo'));
  const [, email] = /E-mail: +(\S+)/.exec(demo.printed());
  const member = await signIn(demo, 'login', email);
  expect((await member.get('/me')).body).toMatchObject({ isPro: true, onboarded: true });
  expect((await member.get('/goals')).body.items).toHaveLength(4);
  expect((await member.get('/affirmations')).body.items).toHaveLength(3);
  let checkIns = 0;
  for (let page = { hasMore: true }; page.hasMore;) {
    page = (await member.post('/sync/pull', { cursor: page.nextCursor })).body;
    checkIns += page.items.filter(({ kind }) => kind === 'checkIns').length;
  }
  expect(checkIns).toBeGreaterThan(330);

  const ownFolders = () => readdirSync(settings.DATA_DIR).filter((name) => /^habit-/.test(name));
  expect(ownFolders()).toHaveLength(1);
  expect(await demo.stop()).toMatchObject({ code: 0 });
  expect(ownFolders()).toEqual([]);
});
