const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers after it. */
const APP_LAYERS = [
  'app',
  'components',
  'hooks',
  'stores',
  'services',
  'constants',
  'locales',
  'domain',
];
const NON_PRODUCT = ['dev', 'test'];

const layerZones = [
  ...APP_LAYERS.map((layer, index) => ({
    target: layer,
    from: [...APP_LAYERS.slice(0, index), 'functions', ...NON_PRODUCT],
  })),
  { target: 'functions', from: [...APP_LAYERS.slice(0, -1), ...NON_PRODUCT] },
  { target: ['index.ts', 'start.tsx'], from: ['functions', ...NON_PRODUCT] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      // TypeScript checks these, and they misread packages that export one name both ways.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: APP_LAYERS.map((layer) => `${layer}/**`),
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'The dev entry hands in stand-ins.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use Start or End, which follow the layout direction.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|firebase)' }] }],
    },
  },
]);
