import { build } from './lib/steps.js';

build();
// tsx is there only after the install. It runs in this process, so that signals reach the server.
const { register } = await import('tsx/esm/api');
register();
await import(new URL('../apps/server/testing/demo.ts', import.meta.url).href);
