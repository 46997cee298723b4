const SCRIPTS = '\\.[jt]sx?$';

function transformFor(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  const plugins = [require.resolve('./testing/import-as-require')];
  return { [SCRIPTS]: [transformer, { ...options, plugins }] };
}

/** Every `*.test.tsx` runs once as each phone. Vitest runs the `*.test.ts` files. */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: transformFor(platform),
  resolver: '<rootDir>/testing/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/set-up.ts'],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
