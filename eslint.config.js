const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

/** From the top layer down. A layer imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'lib', 'packages'];
const PRODUCT_FILES = [
  'index.ts',
  'register-app.tsx',
  `{${LAYERS.join(',')},constants,i18n}/**/*.{ts,tsx}`,
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports go one way: ${LAYERS.join(' → ')}.`,
}));

const toolingZone = {
  target: '.',
  from: ['./dev', './e2e', './server', './test'],
  message: 'The app must build without dev/, e2e/, server/ and test/.',
};

/** These type-check and pass in Node, but Hermes lacks them. */
const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

const iteratorHelperCall = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
    ':not([callee.object.callee.object.name="Object"])',
  message: 'Hermes has no iterator helpers: spread the iterator into an array first.',
};

const textOutsideText = {
  selector:
    'JSXElement[openingElement.name.name=/(View|Pressable|PressableScale|Panel|Screen)$/]' +
    ' > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type="Literal"])',
  message: 'A browser accepts a string outside Text, but React Native does not.',
};

const dateFnsIndexImport = {
  name: 'date-fns',
  message: "The index bundles every function: import from 'date-fns/<function>'.",
};
const paperImport = { name: 'react-native-paper', message: 'Use components/ui.' };
const serviceImport = {
  group: ['@/services/*'],
  allowTypeImports: true,
  message: 'Components reach services through hooks.',
};

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'services/api/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // The compiler checks these, and faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'window'],
      'no-restricted-imports': ['error', dateFnsIndexImport],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
      'no-restricted-syntax': ['error', iteratorHelperCall, textOutsideText],
    },
  },
  {
    files: ['{app,components}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'components/ui/**'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [paperImport], patterns: [serviceImport] },
      ],
    },
  },
);
