import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const forbid = (...group) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        {
          group,
          message: 'Apps import libraries and never each other; lib/core imports nothing of ours.',
        },
      ],
    },
  ],
});

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/generated',
    '**/.cache',
    '**/.expo',
    '**/test-results',
    'apps/mobile/{android,ios}',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['apps/mobile/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    rules: forbid('@habit/server/*', '@habit/db/*'),
  },
  {
    files: ['apps/server/**', 'lib/**'],
    rules: forbid('@habit/mobile/*', '**/mobile/*', '@habit/server/*'),
  },
  { files: ['lib/core/**'], rules: forbid('@habit/*', 'node:*') },
);
