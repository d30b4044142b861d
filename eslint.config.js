const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const STAND_IN_IMPORTS = {
  regex: '^\\..*/(dev|test|bench)(/|$)',
  message: 'App code cannot import dev/, test/ or bench/.',
};

const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|@react|@reduxjs)',
  message: 'src/domain holds rules with no React and no I/O.',
};

// Highest first. A layer imports only from the layers after it.
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'context',
  'stores',
  'services',
  'domain',
  'utils',
];

const createLayerConfig = (layer, index) => ({
  files: [`src/${layer}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          STAND_IN_IMPORTS,
          ...LAYERS.slice(0, index).map(higherLayer => ({
            regex: `^(\\.\\./)+${higherLayer}(/|$)`,
            message: `src/${layer} cannot import src/${higherLayer}.`,
          })),
          ...(layer === 'domain' ? [FRAMEWORK_IMPORTS] : []),
        ],
      },
    ],
  },
});

// Only what Hermes provides, so that a browser or Node global in app code is an error.
const HERMES_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'requestAnimationFrame',
    'require',
    'setInterval',
    'setTimeout',
  ].map(name => [name, 'readonly']),
);

module.exports = [
  {ignores: ['**/build/', '.dev-data/', '.expo/', 'android/', 'ios/']},
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    settings: {react: {version: 'detect'}},
    languageOptions: {globals: HERMES_GLOBALS},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
      'react/prop-types': 'off',
    },
  },
  {
    files: ['index.js', 'src/**', 'modules/**/*.js'],
    rules: {'no-restricted-imports': ['error', {patterns: [STAND_IN_IMPORTS]}]},
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['*.config.js', '.prettierrc.js', 'bench/**', 'dev/**', 'test/**'],
    languageOptions: {
      globals: {...globals.node, ...globals.browser, ...globals.audioWorklet},
    },
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
];
