import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 120_000 };

/** The API's tests run once on each database. */
const api = (database) => ({
  test: {
    name: database,
    include: ['apps/server/**/*.test.ts'],
    env: { TEST_DATABASE: database },
    ...timeouts,
  },
});

export default defineConfig({
  test: {
    globalSetup: 'apps/server/testing/global-setup.ts',
    projects: [
      {
        resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile', import.meta.url)) } },
        test: {
          name: 'unit',
          include: ['{lib,apps/mobile,e2e,scripts}/**/*.test.ts'],
          env: { TEST_DATABASE: 'pglite' },
          ...timeouts,
        },
      },
      api('pglite'),
      api('postgres'),
    ],
  },
});
