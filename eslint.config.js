const reactNative = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const TYPESCRIPT = ['.ts', '.tsx'];

/** Layers are listed from the top. None may import one above it. */
const pointingDown = (program, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${program}/${layer}`,
    from: layers.slice(0, index + 1).map(above => `${program}/${above}`),
    message: `Imports point down: ${layers.join(', ')}.`,
  }));

const betweenPrograms = [
  {target: 'mobile', from: 'server'},
  {target: 'server', from: 'mobile'},
  {target: 'contract', from: ['mobile', 'server']},
];

const withinSource = [
  ...pointingDown('server', [
    'routes',
    'lib/Services',
    'lib/Apis',
    'lib/Store',
    'lib/Compat',
    'lib/Helpers',
    'types',
  ]),
  {
    target: 'server/routes',
    from: 'server/lib/Store',
    message: 'Routes reach the store through a service.',
  },
  ...pointingDown('mobile', [
    'components',
    'lib/Hooks',
    'lib/Apis',
    'lib/Compat',
    'lib/Helpers',
    'types',
  ]),
  {
    target: ['contract', 'mobile', 'server'],
    from: ['.', 'contract', 'mobile', 'server'].flatMap(folder => [
      `${folder}/dev`,
      `${folder}/test`,
    ]),
    message: 'Only a dev entry point or a test hands a stand-in in.',
  },
];

const restrictImports = zones => ({
  'import/no-restricted-paths': ['error', {basePath: __dirname, zones}],
});

module.exports = [
  {ignores: ['**/dist/', '**/build/', '.data/', 'test-results/']},
  ...reactNative,
  {
    plugins: {import: importPlugin},
    settings: {
      'import/extensions': TYPESCRIPT,
      'import/parsers': {'@typescript-eslint/parser': TYPESCRIPT},
      'import/resolver': {node: {extensions: [...TYPESCRIPT, '.js']}},
    },
    rules: {
      ...restrictImports(betweenPrograms),
      'import/no-cycle': ['error', {ignoreExternal: true}],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      parserOptions: {
        babelOptions: {configFile: require.resolve('./mobile/babel.config.js')},
      },
    },
  },
  {files: ['**/test/**/*.js'], languageOptions: {globals: {jest: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/test/**'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{contract,mobile,server}/**/*.{js,ts,tsx}'],
    ignores: ['**/dev/**', '**/test/**'],
    rules: {
      ...restrictImports([...betweenPrograms, ...withinSource]),
      'no-restricted-globals': ['error', '__DEV__'],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['contract/*.ts'],
    rules: {'import/no-nodejs-modules': 'error'},
  },
];
