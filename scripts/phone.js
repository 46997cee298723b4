import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { expoEnvironment, root } from './lib/run.js';
import { build } from './lib/steps.js';

/** @returns {string | undefined} Only a private address: this server has no TLS. */
function localNetworkAddress() {
  const addresses = Object.values(networkInterfaces()).flatMap((each = []) => each);
  // Home networks first, as Docker and VPNs take their addresses from the other two ranges.
  return [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]
    .flatMap((range) => addresses.filter(({ address }) => range.test(address)))
    .at(0)?.address;
}

const { HOST: given = '' } = process.env;
const HOST = ['', '0.0.0.0', '::'].includes(given) ? localNetworkAddress() : given;
if (!HOST) {
  console.error(
    "No local network found. Set HOST to this computer's address as the phone sees it.",
  );
  process.exit(1);
}

build();

const api = spawn(process.execPath, [join(root, 'dist/server/cli.js')], {
  env: { ...process.env, HOST },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const children = new Set([/** @type {import('node:child_process').ChildProcess} */ (api)]);
const stopAll = () => children.forEach((child) => child.kill());
/** @param {number | null} code */
function endWith(code) {
  process.exitCode ??= code ?? 0;
  stopAll();
}
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
api.on('exit', endWith).stdout.pipe(process.stdout);

api.stdout.on('data', function startExpo(output) {
  const [, serverUrl] = /running at (\S+)/.exec(String(output)) ?? [];
  if (!serverUrl) return;
  api.stdout.off('data', startExpo);
  const cwd = join(root, 'apps/mobile');
  const expo = spawn(
    process.execPath,
    ['node_modules/expo/bin/cli', 'start', ...process.argv.slice(2)],
    {
      cwd,
      env: {
        ...process.env,
        ...expoEnvironment,
        EXPO_PUBLIC_SERVER_URL: serverUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: HOST,
      },
      stdio: 'inherit',
    },
  );
  children.add(expo.on('exit', endWith));
});
