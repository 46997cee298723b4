import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** What the server answers itself: the API, the legal pages, and any file. */
const NOT_THE_APP = [/^\/api\b/, /^\/(privacy|terms)\b/, /^[^?]*\.\w+(\?|$)/];

/** Writes the worker that keeps a web build on the device, so that it opens with no network. */
export async function writeServiceWorker(webDir: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(webDir, 'sw.js'),
    globDirectory: webDir,
    // The fonts lie under pnpm's folder, which `**` and the default ignores would both pass over.
    globPatterns: ['**/*', '**/.pnpm/**/*'],
    globIgnores: ['metadata.json', '**/*.{br,gz,map}'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    maximumFileSizeToCacheInBytes: 10_000_000,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: NOT_THE_APP,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
