import { build } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import manifest from '../../package.json';

rmSync('../../dist/migrations', { recursive: true, force: true });
cpSync('../../lib/db/migrations', '../../dist/migrations', { recursive: true });
await build({
  entryPoints: ['src/cli.ts'],
  outdir: '../../dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // These load native code or WebAssembly from their own folders.
  external: Object.keys(manifest.dependencies),
  // Bundled CommonJS packages still call require for Node's own modules.
  banner: {
    js: "import { createRequire as createNodeRequire } from 'node:module'; const require = createNodeRequire(import.meta.url);",
  },
});
