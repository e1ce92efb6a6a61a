const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const storeImageRule = require('./dev/lint/storeImageRule');

const screenAreas = readdirSync(path.join(__dirname, 'src/screens'));

/** Forbids the directories in `sources` to the code in `target`. */
function forbidImports(target, sources, except = []) {
  return sources.map((source) => ({ target: `src/${target}`, from: `src/${source}`, except }));
}

const importZones = [
  { target: ['src', 'index.ts'], from: ['dev', 'tests'], message: 'The release has no dev code.' },
  ...screenAreas.flatMap((area) => forbidImports(`screens/${area}`, ['screens'], [`./${area}`])),
  ...forbidImports('screens', ['lifecycle']),
  ...forbidImports('components', ['screens', 'lifecycle']),
  ...forbidImports('hooks', ['screens', 'lifecycle']),
  ...['lib', 'state', 'adapters', 'constants', 'locales'].flatMap((directory) =>
    forbidImports(directory, ['screens', 'navigation', 'lifecycle']),
  ),
];

const imageImports = [
  { name: 'expo-image', message: 'Use RemoteImage, or StoreImage for a store.' },
  {
    name: 'react-native',
    importNames: ['Image', 'ImageBackground'],
    message: 'Use RemoteImage, or StoreImage for a store.',
  },
];
const alertImport = {
  name: 'react-native',
  importNames: ['Alert'],
  message: 'Use confirmAction or showToast.',
};
const clientImport = {
  name: '@/lib/api/client',
  importNames: ['api'],
  message: 'Use a query hook from src/lib/api.',
};

const webBranch = {
  selector: "BinaryExpression[left.object.name='Platform'][right.value='web']",
  message: 'Put the difference into an adapter that the preview replaces.',
};
const developmentBranch = {
  selector: "Identifier[name='__DEV__']",
  message: 'Development behaviour belongs in dev/.',
};
const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Take colours from src/constants/theme.ts.',
};

module.exports = defineConfig([
  globalIgnores(['artifacts', 'dist', 'server', '**/.expo', 'src/lib/api/schema.gen.ts']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // These run in Node, where Metro does not inline environment variables.
    files: ['app.config.ts', 'dev/scripts/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: [...imageImports, alertImport] }],
      'no-restricted-syntax': ['error', webBranch, developmentBranch, colorLiteral],
    },
  },
  {
    files: ['src/{screens,components}/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...imageImports, alertImport, clientImport] }],
    },
  },
  {
    files: ['src/components/media/RemoteImage.tsx', 'src/components/ui/AppIcon.tsx'],
    rules: { 'no-restricted-imports': ['error', { paths: [alertImport, clientImport] }] },
  },
  {
    files: ['src/**/*.tsx'],
    plugins: { zhenhao: { rules: { 'store-image': storeImageRule } } },
    rules: { 'zhenhao/store-image': 'error' },
  },
  {
    files: ['src/constants/theme.ts'],
    rules: { 'no-restricted-syntax': 'off' },
  },
]);
