import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { readdirSync } from 'node:fs';

/** A layer may import only from the layers after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'providers', 'lib'];
const APP_FILES = ['index.js', ...APP_LAYERS.map((layer) => `${layer}/**`)];
const SCREEN_AREAS = [
  'app/auth',
  'app/account',
  ...readdirSync('app/protected').map((area) => `app/protected/${area}`),
];

const IMPORT_ZONES = [
  ...APP_LAYERS.slice(1).map((layer, index) => ({ target: layer, from: APP_LAYERS.slice(0, index + 1) })),
  ...SCREEN_AREAS.map((area) => ({
    target: area,
    from: ['app/navigation', ...SCREEN_AREAS.filter((other) => other !== area)],
  })),
  { target: 'components/ui', from: 'components', except: ['ui'] },
  { target: 'functions', from: APP_LAYERS },
  { target: [...APP_LAYERS, 'functions/domain'], from: 'functions/src' },
  { target: ['index.js', ...APP_LAYERS, 'functions', 'scripts'], from: ['dev', 'tests', 'bench'] },
];

const FIREBASE_PACKAGES = { regex: '^firebase', message: 'Only lib/api and functions/src call Firebase.' };
const UI_PACKAGES = { regex: '^(react|expo|@react-|@expo/)', message: 'This layer also runs in Node.' };
const BARREL_PACKAGES = { regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$', message: 'Import by subpath.' };

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [BARREL_PACKAGES, ...patterns] }] } };
}

export default defineConfig([
  globalIgnores(['dist/', 'screenshots/', 'test-results/', '**/.expo/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' }, globals: globals.node },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  restrictImports(APP_FILES),
  restrictImports(['app/**', 'components/**', 'hooks/**', 'providers/**'], FIREBASE_PACKAGES),
  restrictImports(['lib/api/**'], UI_PACKAGES),
  restrictImports(['functions/domain/**'], FIREBASE_PACKAGES, UI_PACKAGES),
  {
    files: [...APP_FILES, 'functions/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: [...APP_FILES, 'functions/domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          property,
          message: 'Not available on every Hermes version.',
        })),
      ],
    },
  },
  {
    files: ['app/**', 'components/*.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ImportDeclaration[source.value=/^react-native/] > ImportSpecifier[imported.name=/^(Pressable|Touchable.*|Button|Switch|TextInput|Text)$/]',
          message: 'Use the counterpart in components/ui, which sets role, target size and colour.',
        },
      ],
    },
  },
  { files: ['tests/app/**', 'tests/support/app/**'], languageOptions: { globals: globals.jest } },
]);
