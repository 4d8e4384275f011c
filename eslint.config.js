const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const tests = ['**/*.test.{ts,tsx}', 'tests/**'];
const shipped = ['./app', './domain', './server'];

/** Nothing in `target` imports from `from`. */
const boundaries = [
  { target: shipped, from: ['./dev', './bench', './tests'] },
  { target: ['./domain', './server'], from: './app' },
  { target: ['./domain', './app'], from: './server' },
  { target: './server/src/{books,changes,db,http}/**', from: './server/src/features' },
  { target: './app/src/{data,device,ui}/**', from: ['./app/src/features', './app/src/navigation'] },
  { target: './app/src/{data,device}/**', from: './app/src/ui' },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  // A phone's log can be read from outside the app, so nothing is written to it.
  { files: ['{app,domain}/**/*.{ts,tsx}'], rules: { 'no-console': 'error' } },
  {
    files: ['app/src/features/**/*.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/data/reads', '**/data/writes'],
              importNames: [
                'useSend',
                'useServerList',
                'useServerRecord',
                'useLocalList',
                'useLocalRecord',
              ],
              message: "Give it a named hook in the feature's queries.ts.",
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-cycle': 'error',
      'import/no-restricted-paths': ['error', { zones: boundaries }],
    },
  },
);
