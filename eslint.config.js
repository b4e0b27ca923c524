import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbidImport = (regex, message) => ({ regex, message });
const forbidWorkspaces = (...names) =>
  forbidImport(
    `^(@hoofway/|(\\.\\./)+(packages/)?)(${names.join('|')})(/src/|$)`,
    'Imports point one way: mobile, server, watcher -> regions -> routing -> core.',
  );
const DEV_IMPORT = forbidImport(
  '^(@hoofway/|(\\.\\./)+)(dev|e2e|bench)(/|$)',
  'Only tests, e2e/ and bench/ import dev/.',
);
const NODE_IMPORT = forbidImport('^node:', 'This code also runs on Hermes or in a browser.');
const ADAPTER_IMPORT = forbidImport(
  '/adapters/',
  'Only the entry file imports adapters; use useAdapters() or a parameter.',
);
const DEVICE_LIBRARY_IMPORT = forbidImport(
  '^(expo-(?!router|status-bar|font|splash-screen)|react-native-maps|@react-native-)',
  'Device libraries belong in mobile/src/adapters.',
);
const BARREL_IMPORT = {
  ...forbidImport(
    '^(lucide-react-native|date-fns|@expo-google-fonts/manrope)$',
    'The barrel adds megabytes to the bundle; import the subpath.',
  ),
  allowTypeImports: true,
};
const APP_IMPORTS = [DEV_IMPORT, BARREL_IMPORT, forbidWorkspaces('regions', 'server', 'watcher')];

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores: [...TEST_FILES, ...ignores],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

const DESIGN_RULES = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
    message: 'Use a colour token from constants/theme.',
  },
  {
    selector: 'Property[key.name=/^(fontSize|fontFamily|fontWeight)$/] > Literal',
    message: 'Use a typography token from constants/theme.',
  },
  {
    selector: 'Property[key.name=/^border.*Radius$/] > Literal[value>0]',
    message: 'Use a radius token from constants/theme.',
  },
  {
    selector: "Identifier[name='__DEV__'], BinaryExpression > Literal[value='web']",
    message: 'The dev entry point injects fakes; app code has no development or browser branch.',
  },
  {
    selector: "ImportSpecifier[imported.name='Alert']",
    message: 'Use ConfirmSheet in place of a system alert.',
  },
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'regions', 'mobile/android', 'mobile/ios']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(
    ['packages/core/**'],
    [
      DEV_IMPORT,
      NODE_IMPORT,
      forbidWorkspaces('routing', 'regions', 'mobile', 'server', 'watcher'),
    ],
  ),
  restrictImports(
    ['packages/routing/**'],
    [DEV_IMPORT, NODE_IMPORT, forbidWorkspaces('regions', 'mobile', 'server', 'watcher')],
  ),
  restrictImports(
    ['packages/regions/**'],
    [DEV_IMPORT, forbidWorkspaces('mobile', 'server', 'watcher')],
  ),
  restrictImports(['server/**'], [DEV_IMPORT, forbidWorkspaces('mobile', 'watcher')]),
  restrictImports(['watcher/**'], [DEV_IMPORT, forbidWorkspaces('regions', 'mobile', 'server')]),
  restrictImports(['mobile/**'], APP_IMPORTS),
  restrictImports(
    ['mobile/{app,src}/**'],
    [...APP_IMPORTS, NODE_IMPORT, ADAPTER_IMPORT, DEVICE_LIBRARY_IMPORT],
    ['mobile/src/adapters/**'],
  ),
  {
    files: ['mobile/{app,src}/**', '{server,watcher}/src/**/*.ts'],
    ignores: [...TEST_FILES, 'mobile/src/constants/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...DESIGN_RULES] },
  },
);
