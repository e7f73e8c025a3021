import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

/** A layer imports only from itself and the layers after it. */
const LAYERS = [
  'app',
  'screens',
  'components',
  'navigation',
  'ui',
  'state',
  'serialization',
  'database',
  'domain',
  'services',
];

const TEST_FILES = ['**/*.test.{js,ts,tsx}'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `src/${higherLayer}`),
    message: `Imports run down the layers: ${LAYERS.join(', ')}.`,
  })),
  ...readdirSync(new URL('src/screens', import.meta.url)).map((screen) => ({
    target: `src/screens/${screen}`,
    from: 'src/screens',
    except: [screen],
    message: 'A screen never imports another screen.',
  })),
  {
    target: ['src/screens', 'src/components', 'src/navigation'],
    from: ['src/database', 'src/state/queries/useFocusedQuery.ts'],
    message: 'Read through a named hook in src/state/queries.',
  },
  {
    target: 'src/ui',
    from: ['src/state', 'src/serialization', 'src/database'],
    message: 'src/ui imports no store and no storage code.',
  },
  {
    target: 'src/native',
    from: 'src',
    except: ['native', 'services'],
    message: 'src/native imports only src/services.',
  },
  {
    target: [...LAYERS.map((layer) => `src/${layer}`), 'dev'],
    from: 'src/native',
    message: 'Only index.js imports src/native.',
  },
  {
    target: 'src',
    from: ['dev', 'test', 'bench', 'e2e'],
    message: 'src never imports development code.',
  },
];

const RESTRICTED_IMPORTS = [
  {
    name: 'date-fns',
    message: 'Import date-fns/<function>; the root import bundles every module.',
  },
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
  },
  ...['react-dom', 'react-native-web'].map((name) => ({
    name,
    message: 'src is built for the phone.',
  })),
];

const RESTRICTED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
    name,
    message: 'The app makes no network request.',
  })),
  ...['window', 'self', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'].map(
    (name) => ({ name, message: 'A phone has no DOM.' }),
  ),
  ...['crypto', 'Buffer'].map((name) => ({ name, message: 'Hermes lacks this global.' })),
  { name: 'performance', message: 'performance.now() stops during sleep. Use the Clock service.' },
];

const RESTRICTED_PROPERTIES = [
  ...[
    ['Array', 'fromAsync'],
    ['Intl', 'Segmenter'],
    ['Intl', 'PluralRules'],
    ['Intl', 'RelativeTimeFormat'],
    ['Intl', 'ListFormat'],
  ].map(([object, property]) => ({ object, property, message: 'Hermes lacks this API.' })),
  ...['graphemes', 'minGraphemes', 'maxGraphemes', 'words', 'minWords', 'maxWords'].map(
    (property) => ({
      object: 'v',
      property,
      message: 'This check needs Intl.Segmenter, which Hermes lacks.',
    }),
  ),
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'screenshots', 'test-results', 'coverage', 'vendor']),
  js.configs.recommended,
  {
    files: ['**/*.{ts,tsx}', 'index.js'],
    extends: [typescript.configs.recommended, reactHooks.configs.flat.recommended],
  },
  { rules: { curly: 'error', eqeqeq: 'error', 'no-nested-ternary': 'error' } },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js'] })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', { globals: RESTRICTED_GLOBALS, checkGlobalObject: true }],
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['date-fns/intl*'] },
      ],
      'no-restricted-properties': ['error', ...RESTRICTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'src has no branch for the preview.' },
        {
          selector:
            "JSXElement:not([openingElement.name.name=/Text$/]) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type='Literal'])",
          message: 'A string outside Text is an error on a phone.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,database,serialization}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: RESTRICTED_IMPORTS, patterns: ['date-fns/intl*', 'react', 'react-*', 'zustand'] },
      ],
    },
  },
  {
    files: [...TEST_FILES, 'test/support/**', 'e2e/**'],
    plugins: { jest },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', '**.expect*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
    },
  },
);
