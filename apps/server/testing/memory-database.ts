import { PGlite } from '@electric-sql/pglite';
import type { Database } from '@habit/db/database';
import { adoptPglite } from '@habit/db/embedded';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };

const cacheDir = fileURLToPath(new URL('../../../.cache/', import.meta.url));
const emptyCluster = `${cacheDir}pglite-${manifest.dependencies['@electric-sql/pglite']}.tar`;

/** Making a cluster takes seconds, so tests start from a copy of an empty one. */
export async function openInMemory(): Promise<Database> {
  if (!existsSync(emptyCluster)) {
    const client = await PGlite.create();
    const unfinished = cacheDir + randomUUID();
    mkdirSync(cacheDir, { recursive: true });
    writeFileSync(unfinished, Buffer.from(await (await client.dumpDataDir('none')).arrayBuffer()));
    renameSync(unfinished, emptyCluster);
    await client.close();
  }
  return adoptPglite(await PGlite.create({ loadDataDir: new Blob([readFileSync(emptyCluster)]) }));
}
