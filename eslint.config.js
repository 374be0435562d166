const reactNativeConfig = require('@react-native/eslint-config/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'server/test/**'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';

const DEV_IMPORTS = {
  regex: '^[./]+/(dev|test)(/|$)',
  message: 'Shipped code must not import dev/ or test/.',
};
const REACT_IMPORTS = {
  regex: '^(react|react-native|react-i18next)$',
  message: 'This layer must not depend on React.',
};
const SERVICE_IMPLEMENTATIONS = {
  regex: '^[./]+/(services|api|specs)(/|$)',
  allowTypeImports: true,
  message: 'Import the service interface only; the entry point injects the implementation.',
};

const banLayers = (...layers) => ({
  regex: `^[./]+/(${layers.join('|')})(/|$)`,
  message: 'Imports run one way: screens, components and hooks, stores, domain.',
});

const restrictImports = (files, ...patterns) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
});

const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation'];

module.exports = [
  { ignores: ['**/dist/', '**/build/', 'ios/', 'android/', 'test-results/', 'coverage/'] },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    rules: {
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  { files: TEST_FILES, languageOptions: { globals: { jest: 'readonly' } } },
  {
    files: ['App.tsx', 'index.js', 'src/**', 'contract/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: HERMES_MESSAGE })),
        { name: 'crypto', message: 'Declare it beside the react-native-get-random-values import.' },
        { name: '__DEV__', message: 'The entry point selects implementations.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...[
          'Object.groupBy',
          'Map.groupBy',
          'Array.fromAsync',
          'Iterator.from',
          'Intl.Segmenter',
          'Intl.PluralRules',
          'Intl.RelativeTimeFormat',
          'Intl.ListFormat',
          'AbortSignal.timeout',
        ].map(path => {
          const [object, property] = path.split('.');
          return { object, property, message: HERMES_MESSAGE };
        }),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: HERMES_MESSAGE },
        {
          selector:
            'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
          message: 'Hermes does not implement iterator helpers.',
        },
      ],
    },
  },
  restrictImports(['App.tsx', 'index.js', 'src/**']),
  restrictImports(['src/screens/**', 'src/navigation/**'], SERVICE_IMPLEMENTATIONS),
  restrictImports(
    ['src/components/**', 'src/hooks/**'],
    SERVICE_IMPLEMENTATIONS,
    banLayers('screens'),
  ),
  restrictImports(['src/services/**', 'src/api/**'], banLayers(...UI_LAYERS, 'stores')),
  restrictImports(
    ['src/stores/**'],
    REACT_IMPORTS,
    SERVICE_IMPLEMENTATIONS,
    banLayers(...UI_LAYERS),
  ),
  restrictImports(
    ['src/domain/**'],
    REACT_IMPORTS,
    banLayers(...UI_LAYERS, 'stores', 'services', 'api'),
  ),
  restrictImports(['contract/**'], REACT_IMPORTS, banLayers('src', 'server')),
  restrictImports(['server/src/**'], banLayers('src')),
];
