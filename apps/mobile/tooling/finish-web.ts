import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { writeServiceWorker } from './service-worker';

const EXPORTED = 'dist/web';
const SERVED = '../../dist/web';

function compress(): void {
  for (const name of readdirSync(EXPORTED, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|html|json|ttf)$/.test(name)) continue;
    const file = join(EXPORTED, name);
    const content = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(content, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
    );
  }
}

void writeServiceWorker(EXPORTED).then(() => {
  compress();
  rmSync(SERVED, { recursive: true, force: true });
  cpSync(EXPORTED, SERVED, { recursive: true });
});
