const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const { existsSync, readdirSync } = require('node:fs');

const ROOMS = ['domain', 'device', 'services', 'ui', 'parts', 'features', 'app'];

/** What each room may import. docs/architecture.md explains the rooms. */
const MAY_IMPORT = {
  'src/domain': ['domain'],
  'src/device': ['device', 'domain'],
  'src/services': ['services', 'domain', 'device'],
  'src/ui': ['ui', 'domain'],
  'src/parts': ['parts', 'domain', 'device', 'services', 'ui'],
  'src/features': ['features', 'domain', 'device', 'services', 'ui', 'parts'],
  'src/app': ['app', 'features', 'ui', 'domain'],
  pipeline: ['domain'],
  server: ['domain'],
};

const features = existsSync(`${__dirname}/src/features`) ? readdirSync(`${__dirname}/src/features`) : [];
const zones = [
  ...Object.entries(MAY_IMPORT).flatMap(([target, allowed]) =>
    ROOMS.filter((room) => !allowed.includes(room)).map((room) => ({ target, from: `src/${room}` })),
  ),
  ...features.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'Move what two features share down to domain, services or ui.',
  })),
];

const deviceModules = {
  group: ['expo-*', '!expo-router', '!expo-status-bar', '@shopify/react-native-skia'],
  message: 'Reach the device through an adapter in src/device.',
};
const impureModules = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'jotai', 'node:*', '@lingui/*', '@nozbe/*', '@shopify/*'],
  message: 'The domain has no React and no I/O.',
};
const everyIcon = { name: 'lucide-react-native', message: 'Import one icon: lucide-react-native/icons/<name>.' };
const tests = ['**/*.test.*', '**/__mocks__/**', 'test/**'];

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'packed', '.build', '.expo', 'assets/content', 'android', 'ios'] },
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,pipeline,server}/**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/device/**', ...tests],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [deviceModules], paths: [{ ...everyIcon, allowTypeImports: true }] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Platform', property: 'OS', message: 'Give the adapter in src/device a .web.ts twin.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [impureModules] }] },
  },
  // jest reloads modules to restart the app, which only `require` can follow.
  { files: tests, rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
