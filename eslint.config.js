const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const SOURCE_DIRECTORY = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**', 'e2e/**'];

// A directory may import from its own row and from the rows below it.
const LAYERS = [
  ['bootstrap'],
  ['navigation'],
  ['screens'],
  ['features'],
  ['components', 'hangul', 'api', 'storage'],
  ['services', 'theme', 'locales'],
];

const getLayerPath = (name) => `${SOURCE_DIRECTORY}/${name}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getLayerPath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getLayerPath),
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/output/', '**/*.gen.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'apps/mobile/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...layerZones,
            { target: './apps/mobile', from: ['./apps/mobile/dev', './apps/mobile/test'] },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
