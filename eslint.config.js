const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each layer of src/ and the layers that it may import. */
const ALLOWED_LAYERS = {
  app: ['screens'],
  screens: ['state', 'services', 'components', 'theme', 'i18n', 'domain'],
  components: ['theme', 'i18n', 'domain'],
  state: ['database', 'formats', 'services', 'domain'],
  platform: ['services', 'domain'],
  database: ['domain'],
  formats: ['domain'],
  services: ['domain'],
  theme: ['domain'],
  i18n: ['domain'],
  domain: [],
};

const layerZones = Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
}));

const HERMES_MESSAGE = 'Hermes lacks this API: it passes in tests and fails on a phone.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  ...['RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'expo-env.d.ts', 'ios', 'android']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort, 'unused-imports': unusedImports },
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-duplicates': 'error',
      'simple-import-sort/imports': 'error',
      'unused-imports/no-unused-imports': 'error',
    },
  },
  // drizzle-kit rewrites this file with each migration.
  {
    files: ['src/database/migrations/migrations.js'],
    rules: { 'simple-import-sort/imports': 'off' },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src', 'index.tsx'], from: ['dev', 'test', 'e2e', 'bench'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'crypto', message: HERMES_MESSAGE },
        '__DEV__',
        'process',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Visible text belongs in src/i18n.' },
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', 'es-toolkit'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import from a subpath: Metro bundles the whole barrel.',
        })),
        {
          name: 'arktype',
          allowTypeImports: true,
          message: 'Import from @/domain/arktype, which configures it first.',
        },
      ],
    },
  },
]);
