import { existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PATH = (process.env.PATH ?? '').split(delimiter);
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** @returns {string | undefined} */
export function chromiumPath() {
  const candidates = PATH.flatMap((folder) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

/** @returns {string | undefined} Debian keeps the server's programs off the PATH. */
export function postgresBinDir() {
  const versions = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
  return [...PATH, ...versions.map((version) => join(DEBIAN_POSTGRES, version, 'bin'))].find(
    (folder) => existsSync(join(folder, 'initdb')),
  );
}
