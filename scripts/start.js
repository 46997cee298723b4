import { build } from './lib/steps.js';

build();
// In this process, so that signals reach the server and arguments reach its command line.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
