import { run } from './lib/run.js';

const { npm_execpath = '', npm_config_global, npm_config_install_links } = process.env;
const fromGit = Boolean(process.env._PACOTE_NO_PREPARE_);

// Without the flag npm links the command to its own temporary clone, and then deletes that.
if (fromGit && npm_config_global === 'true' && npm_config_install_links !== 'true') {
  console.error('For a global install from git, run: npm install --global --install-links <url>');
  process.exit(1);
}

// npm runs this before it packs, or installs from git. pnpm runs it after every install, and that
// includes the one which the build starts. Standard output is left for the name of the tarball.
if (!/pnpm[^/\\]*$/.test(npm_execpath)) run('node scripts/build.js 1>&2');
