const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const listFeatureCycleZones = require('./eslint.featureCycles');

// Each layer of src/ may import only the layers that come after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['services'],
  ['domain'],
  ['http'],
  ['stores'],
  ['utils', 'constants'],
];
const layerZones = LAYERS.slice(1).map((names, index) => ({
  target: names.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((name) => `./src/${name}`),
}));

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>.',
  },
  { name: 'moment-timezone', message: 'Use @/utils/dates.' },
];
const DEVICE_MODULES = [
  'expo-audio',
  'expo-background-task',
  'expo-camera',
  'expo-document-picker',
  'expo-file-system',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-notifications',
  'expo-print',
  'expo-screen-orientation',
  'expo-secure-store',
  'expo-sharing',
  'expo-task-manager',
  'expo-video',
  'expo-web-browser',
  'react-native-pager-view',
  'react-native-pdf-renderer',
  'react-native-view-shot',
].map((name) => ({ name, message: 'Only src/services/device imports this; call useServices().' }));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '.data', 'android', 'ios', 'server', 'src/http/generated'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', 'src/testing/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            ...listFeatureCycleZones(),
            { target: './src/components/ui', from: './src/components', except: ['./ui'] },
            { target: ['./src', './index.ts'], from: ['./dev', './e2e', './src/testing'] },
          ],
        },
      ],
      'no-restricted-imports': ['error', { paths: [...BARREL_IMPORTS, ...DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/services/device/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }] },
  },
]);
