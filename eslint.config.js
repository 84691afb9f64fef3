const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.*', 'test/**'];

const STORE_IMPORTS = ['src/lib', 'domain'];
const HOOK_IMPORTS = ['src/store', 'src/i18n', 'src/theme', ...STORE_IMPORTS];
const COMPONENT_IMPORTS = ['src/components', 'src/hooks', 'src/navigation', ...HOOK_IMPORTS];

/** What each layer may import besides itself. `restrictToTypes` narrows some of these below. */
const ALLOWED_IMPORTS = {
  'src/navigation': ['src/screens', ...COMPONENT_IMPORTS],
  'src/screens': COMPONENT_IMPORTS,
  'src/components': COMPONENT_IMPORTS,
  'src/hooks': COMPONENT_IMPORTS,
  'src/store': STORE_IMPORTS,
  'src/lib': ['domain'],
  'src/i18n': ['domain'],
  'src/theme': [],
  backend: ['domain'],
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: layer,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)),
  message: `${layer} may import only from: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const releaseZone = {
  target: [...LAYERS, 'plugins', 'index.ts', 'App.tsx', 'app.config.ts'],
  from: ['dev', 'test', 'bench', 'scripts'],
  message: 'Released code must work without the development directories.',
};

function restrictToTypes(files, directoryNames) {
  const patterns = directoryNames.map((name) => ({
    regex: `^(\\.\\./)+${name}(/|$)`,
    allowTypeImports: true,
    message: `This layer may import only types from src/${name}.`,
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['.cache', '**/.expo', '**/dist', 'android', 'ios', 'test-results']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // These parse every imported package to repeat what `tsc` checks.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TEST_FILES,
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, releaseZone] },
      ],
    },
  },
  // Metro does not tree-shake, so a root import would add the whole package to the app.
  {
    files: ['{domain,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'es-toolkit', 'lucide-react-native'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import each function or icon from its own module.',
        })),
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its destructured first parameter.
  {
    files: ['test/e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictToTypes(['src/{navigation,store}/**/*.{ts,tsx}'], ['lib']),
  restrictToTypes(['src/{screens,components,hooks}/**/*.{ts,tsx}'], ['lib', 'navigation']),
]);
