import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts'];

/** Imports point one way: dev and test → editorial → server → domain, and dev → mobile → domain. */
const mayNotImport = (folder, others, modules = []) => ({
  files: [`${folder}/**`],
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: `^(@daily-play/|(\\.\\./)+)(${[...others, 'dev', 'test', 'bench'].join('|')})(/|$)` },
          ...modules.map((regex) => ({ regex })),
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  mayNotImport('domain', ['server', 'editorial', 'mobile'], ['^node:']),
  mayNotImport('server', ['editorial', 'mobile']),
  mayNotImport('editorial', ['mobile']),
  mayNotImport('mobile', ['server', 'editorial'], ['^node:']),
  { files: ['mobile/src/**', 'dev/phone/**'], ...reactHooks.configs.flat.recommended },
  {
    files: ['mobile/src/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'text', 'body', 'detail', 'action', 'placeholder', 'aria-label'],
          },
          callees: { exclude: ['t', 'formatDate', 'toggle'] },
          'object-properties': { exclude: ['role'] },
          words: { exclude: ['[^A-Za-z]+'] },
        },
      ],
    },
  },
  {
    // Node and browsers have these, so only an iPhone would show that Hermes does not.
    files: ['mobile/src/**', 'domain/**'],
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'window', 'localStorage', 'navigator'],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          (property) => ({ object: 'Intl', property }),
        ),
        ...['toSorted', 'groupBy'].map((property) => ({ property })),
      ],
    },
  },
);
