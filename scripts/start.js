import { build } from './lib/steps.js';

build();
// In this process, so that signals reach the server and arguments reach its command line.
// package.json starts it with `exec` for the same reason: Debian's sh doesn't pass signals on.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
