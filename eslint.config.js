import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each layer may import only those after it. */
const layered = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

const app = 'frontend/src';
const zones = [
  ...layered(app, [
    ['device/phone/**', 'device/browser/**'],
    ['navigation/**'],
    ['screens/**'],
    ['features/**'],
    ['components/**', 'services/**'],
    ['contexts/**', 'device/*', 'theme/**', 'utils/**'],
  ]),
  { target: `${app}/components`, from: `${app}/services` },
  { target: `${app}/services`, from: `${app}/components` },
  { target: [`${app}/*.tsx`, `${app}/device/browser/**`], from: `${app}/device/phone/**` },
  { target: [`${app}/*.tsx`, `${app}/device/phone/**`], from: `${app}/device/browser/**` },
  ...readdirSync(`${import.meta.dirname}/${app}/screens`).map((area) => ({
    target: `${app}/screens/${area}`,
    from: `${app}/screens`,
    except: [`./${area}`],
  })),
  ...layered('backend/src', [
    ['routes', 'realtime', 'tasks', 'plugins'],
    ['notifications'],
    ['services'],
    ['models', 'gateways', 'database', 'lib'],
  ]),
  { target: 'backend/src/routes', from: 'backend/src/models', message: 'Routes hold no queries.' },
  { target: ['frontend', 'common'], from: 'backend' },
  { target: ['backend', 'common'], from: 'frontend' },
  { target: ['frontend', 'backend', 'common'], from: ['dev', 'bench'] },
  { target: ['frontend', 'backend', 'common', 'dev', 'bench'], from: 'tests' },
];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.scratch',
    '.bench',
    '.data',
    'test-results',
    '**/*.generated.ts',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.base.json' })],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['{backend,common,frontend,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{frontend,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.flat.recommended.rules,
      'react-hooks/incompatible-library': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import single icons.' },
        { name: '@gluestack-ui/themed', message: 'Import single components.' },
        { name: '@gluestack-ui/config', message: 'Import single themes.' },
        {
          name: '@tanstack/react-query',
          importNames: ['useMutation'],
          message: 'useWrite bears a second tap.',
        },
        { name: 'dayjs/plugin/timezone', message: 'It gives wrong dates on Hermes.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXElement > JSXExpressionContainer > Literal[value=" "]',
          message: 'A space outside a Text is an error on phones.',
        },
      ],
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }],
    },
  },
  {
    files: ['**/*.cjs', 'frontend/*.js', 'tests/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['tests/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-explicit-any': 'off' },
  },
);
