import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { root, run } from './lib/run.js';
import { install } from './lib/steps.js';

const SERVER_URL = 'https://habits.example.com';
const env = { EXPO_PUBLIC_SERVER_URL: `${SERVER_URL}/` };

const scratch = mkdtempSync(join(tmpdir(), 'habit-phones-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** @param {string} text @param {RegExp} pattern @returns {string[]} */
const allOf = (text, pattern) => [...text.matchAll(pattern)].map(([, found = '']) => found).sort();

/** Bundling catches the imports that only the web accepts. */
function checkBundles() {
  const output = join(scratch, 'bundles');
  run(`expo export -p ios -p android --no-bytecode --output-dir "${output}"`, {
    cwd: 'apps/mobile',
  });
  assert.deepEqual(readdirSync(join(output, '_expo/static/js')).sort(), ['android', 'ios']);
}

/** Prebuild writes into its project, so it gets a copy. @returns {(path: string) => string} */
function prebuild() {
  const app = join(scratch, 'apps/mobile');
  const copied = ['app.config.js', 'package.json', 'assets'].map((name) => `apps/mobile/${name}`);
  for (const path of ['package.json', ...copied])
    cpSync(join(root, path), join(scratch, path), { recursive: true });
  symlinkSync(join(root, 'apps/mobile/node_modules'), join(app, 'node_modules'), 'junction');
  run('expo prebuild --no-install && expo config --type public --json > config.json', {
    cwd: app,
    env,
  });
  return (path) => readFileSync(join(app, path), 'utf8');
}

/** @param {(path: string) => string} read */
function checkAndroid(read) {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=512$/m);
  assert.match(read('android/app/build.gradle'), /applicationId 'app.habitdashboard'/);
  assert.match(manifest, /<data android:scheme="habitdashboard"/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.deepEqual(allOf(manifest, /<uses-permission \S+\.(\w+)"(?! tools:node="remove")/g), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  // The libraries' own manifests would bring these back when Gradle merges them.
  assert.deepEqual(allOf(manifest, /\.(\w+)" tools:node="remove"/g), [
    'CAMERA',
    'RECEIVE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
}

/** @param {(path: string) => string} read */
function checkIos(read) {
  const info = read('ios/HabitDashboard/Info.plist');
  assert.match(info, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>habitdashboard</);
  assert.deepEqual(allOf(info, /<key>NS(\w+)UsageDescription</g), ['PhotoLibrary']);
  assert.doesNotMatch(info, /UIBackgroundModes/);
  assert.doesNotMatch(read('ios/HabitDashboard/HabitDashboard.entitlements'), /<key>/);
}

install();
checkBundles();
const nativeFile = prebuild();
assert.equal(JSON.parse(nativeFile('config.json')).extra.serverUrl, SERVER_URL);
checkAndroid(nativeFile);
checkIos(nativeFile);
console.log('The phone bundles and the native configuration are in order.');
