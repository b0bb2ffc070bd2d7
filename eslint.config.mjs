import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import tseslint from 'typescript-eslint';

/** A directory under src/ may import only the directories after it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'components',
  'services',
  'core',
  'platform',
  'protocol',
  'formats',
  'domain',
  'theme',
  'utils',
];
const NODE_COMPATIBLE_FILES = [
  'src/{services,core,protocol,formats,domain,utils}/**',
  'src/platform/*.ts',
  'dev/simulator/**',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const getLayerPath = layer => `./src/${layer}`;
const getAllowedUpwardImports = (layer, upperLayer) => {
  if (upperLayer === 'navigation' && ['screens', 'hooks'].includes(layer)) {
    return ['./routes.ts'];
  }
  if (upperLayer === 'components' && layer === 'platform') {
    return [
      './map/MapViewProps.ts',
      './map/MarkerSymbol.tsx',
      './map/markerSizes.ts',
    ];
  }
  return [];
};
const importZones = [
  ...LAYERS.flatMap((layer, layerIndex) =>
    LAYERS.slice(0, layerIndex).map(upperLayer => ({
      target: getLayerPath(layer),
      from: getLayerPath(upperLayer),
      except: getAllowedUpwardImports(layer, upperLayer),
    })),
  ),
  {
    target: './src/components',
    from: ['services', 'core', 'platform', 'protocol', 'formats'].map(
      getLayerPath,
    ),
  },
  {
    target: ['./src/*.tsx', './src/platform/*.ts', './src/!(platform)/**/*'],
    from: './src/platform/native',
  },
  {target: './src', from: ['./dev', './test']},
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage']),
  js.configs.recommended,
  tseslint.configs.recommendedTypeChecked,
  importX.flatConfigs.typescript,
  reactHooks.configs.flat.recommended,
  {
    languageOptions: {parserOptions: {projectService: true}},
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import-x/no-restricted-paths': ['error', {zones: importZones}],
      // Node and Chromium provide these; Hermes does not.
      'no-restricted-globals': [
        'error',
        'TextDecoder',
        'Intl',
        'crypto',
        'structuredClone',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        {property: 'toSorted', message: 'Hermes lacks it. Use lodash sortBy.'},
      ],
    },
  },
  {
    files: NODE_COMPATIBLE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '@react-*']},
      ],
    },
  },
  {
    files: [...TEST_FILES, '**/*.{js,mjs}'],
    extends: [tseslint.configs.disableTypeChecked],
  },
  {
    files: ['**/*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: {__dirname: 'readonly'},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
