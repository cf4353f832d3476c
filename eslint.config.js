import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Returns a configuration that forbids `files` to import any module matching `patterns`. */
function forbidImports(files, patterns) {
  const message = 'Imports point one way: see docs/architecture.md.';
  return {
    files,
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: patterns, message }],
          paths: [
            {
              name: 'lucide-react-native',
              message: 'Import single icons: the root import bundles all of them.',
            },
          ],
        },
      ],
    },
  };
}

const matchWorkspaces = (...names) =>
  names.flatMap((name) => [`@stillspark/${name}`, `**/../${name}/src/**`]);

const NON_PRODUCTION = [
  ...matchWorkspaces('dev', 'tests', 'benchmarks'),
  '**/dev/**',
  '**/tests/**',
];
const OUTSIDE_APP = [...NON_PRODUCTION, ...matchWorkspaces('server')];
const OUTSIDE_LIBRARIES = [...OUTSIDE_APP, ...matchWorkspaces('mobile')];
const USER_INTERFACE = ['**/screens/**', '**/components/**', '**/navigation/**', '**/hooks/**'];
const NATIVE_MODULES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'output/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { react: { version: '19.2' }, 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{benchmarks,content,dev,server,tests}/**', '*/commands/**', '*/*.cjs', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/mobile/**'], languageOptions: { globals: globals.jest } },
  { files: ['mobile/src/**', 'core/src/**'], rules: { 'no-console': 'error' } },
  forbidImports(['dev/**'], matchWorkspaces('tests', 'benchmarks')),
  forbidImports(['server/**'], [...NON_PRODUCTION, ...matchWorkspaces('mobile')]),
  forbidImports(['content/**', 'core/**'], OUTSIDE_LIBRARIES),
  forbidImports(
    ['core/src/**'],
    [...OUTSIDE_LIBRARIES, ...matchWorkspaces('content'), ...NATIVE_MODULES, 'node:*'],
  ),
  forbidImports(['mobile/**'], OUTSIDE_APP),
  forbidImports(
    ['mobile/src/{screens,components,navigation,hooks}/**'],
    [...OUTSIDE_APP, '**/services/**', '**/device/**'],
  ),
  forbidImports(
    ['mobile/src/store/**'],
    [...OUTSIDE_APP, ...USER_INTERFACE, ...NATIVE_MODULES, '**/device/**'],
  ),
  forbidImports(
    ['mobile/src/services/**'],
    [...OUTSIDE_APP, ...USER_INTERFACE, ...NATIVE_MODULES, '**/store/**', '**/device/**'],
  ),
  forbidImports(
    ['mobile/src/device/**'],
    [...OUTSIDE_APP, ...USER_INTERFACE, '**/store/**', '**/services/**'],
  ),
]);
