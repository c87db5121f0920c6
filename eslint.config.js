const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_IMPORTS = {
  group: ['**/dev/**', '@wickline/dev-app'],
  message: 'mobile/ must not import dev/: pass stand-ins to App from the dev entry.',
};
const FEATURE_IMPORTS = {
  group: ['**/features/**'],
  message: 'Shared directories must not import features.',
};
const ICON_BARREL_IMPORT = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import from lucide-react-native/icons/<name>: the package root bundles every icon.',
};
const DATE_BARREL_IMPORT = {
  name: 'date-fns',
  message: 'Import from date-fns/<name>: the package root bundles every function.',
};

function restrictImports(...patterns) {
  const paths = [ICON_BARREL_IMPORT, DATE_BARREL_IMPORT];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig([
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    '**/coverage/',
    'dev/.state/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      // tsc reports the same errors, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**'],
    rules: {
      ...restrictImports(DEV_IMPORTS),
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['mobile/src/{api,chart,components,formatting,services,session,theme}/**'],
    rules: restrictImports(DEV_IMPORTS, FEATURE_IMPORTS),
  },
  {
    // Playwright's fixture callback is named `use`, which this rule takes for React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
