const js = require('@eslint/js');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const COMPONENT_FILES = ['src/App.tsx', 'src/{navigation,screens,ui}/**/*.{ts,tsx}'];

/** What each directory of src/ may import, besides itself and the service interfaces. */
const ALLOWED_IMPORTS = {
  domain: [],
  services: [],
  i18n: ['domain'],
  storage: ['domain'],
  store: ['domain', 'storage'],
  ui: ['domain', 'i18n'],
  // Screens import only types from storage: see STORAGE_VALUES.
  screens: ['domain', 'i18n', 'storage', 'store', 'ui', 'navigation/routes.ts'],
  navigation: ['domain', 'i18n', 'storage', 'store', 'ui', 'screens'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [...new Set([layer, 'services', ...allowedPaths])],
    message: `src/${layer} may import only: ${['services', ...allowedPaths].join(', ')}.`,
  })),
  {
    target: ['src/App.tsx', 'src/!(services)/**', 'src/services/*.ts'],
    from: 'src/services/phone',
    message: 'Only an entry point imports a service implementation.',
  },
  {
    target: ['index.ts', 'src'],
    from: ['dev', 'scripts', 'test'],
    message: 'The release must not contain development code.',
  },
];

const PACKAGE_ROOTS = {
  regex: '^(lucide-react-native(/icons)?|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by deep path: the package root bundles every icon or font.',
};
const NODE_MODULES = { regex: '^node:', message: 'Hermes has no Node modules.' };
const STORAGE_VALUES = {
  regex: '^\\.\\.?/(.*/)?storage/',
  allowTypeImports: true,
  message: "Use the store's actions.",
};
const RAW_TEXT = {
  regex: '^react-native$',
  importNames: ['Text'],
  message: 'Use the text component of src/ui, which applies the fonts and the theme.',
};
const SERVICE_LIBRARIES = [
  {
    regex:
      '^(@react-native-async-storage/|expo-(crypto|file-system|font|haptics|iap|keep-awake|sharing|splash-screen|system-ui)\\b)',
    message: 'Use Services.',
  },
  { regex: '^react-native$', importNames: ['Alert', 'Share'], message: 'Use Services.' },
];
const PACKAGES_EXCEPT_JOI = { regex: '^(?!\\.|joi$)', message: 'src/domain imports no package except joi.' };

const APP_IMPORTS = [PACKAGE_ROOTS, NODE_MODULES, ...SERVICE_LIBRARIES];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const HERMES_MESSAGE = 'Hermes lacks this on at least one platform, although Node and browsers have it.';
const SIGN_DISPLAY = { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE };

const TEXT_NAME =
  '/^(aria-label|accessibilityHint|label|title|subtitle|message|placeholder|\\w+(Label|Title))$/';
const TEXT_ATTRIBUTE = `JSXAttribute[name.name=${TEXT_NAME}]`;
const TEXT_EXPRESSION = `:matches(JSXElement, JSXFragment, ${TEXT_ATTRIBUTE}) > JSXExpressionContainer`;
const WORD_LITERAL = 'Literal[raw=/^[\'"]/][value=/\\p{L}/u]';
const LITERAL_TEXT = [
  'JSXText[value=/\\p{L}/u]',
  `${TEXT_ATTRIBUTE} > ${WORD_LITERAL}`,
  ...[TEXT_EXPRESSION, `${TEXT_EXPRESSION} > :matches(ConditionalExpression, LogicalExpression)`].flatMap(
    (parent) => [
      `${parent} > ${WORD_LITERAL}`,
      `${parent} > TemplateLiteral > TemplateElement[value.cooked=/\\p{L}/u]`,
    ],
  ),
  // A capital letter distinguishes a sentence from a catalog key in dialog and navigation options.
  `Property[key.name=${TEXT_NAME}] > Literal.value[value=/^\\p{Lu}/u]`,
].map((selector) => ({ selector, message: 'Text that users see comes from the catalogs in src/i18n.' }));

module.exports = defineConfig(
  globalIgnores(['**/.expo', 'android', 'coverage', 'dist', 'ios', 'screenshots']),
  {
    extends: [js.configs.recommended],
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict, reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-imports': ['error', { patterns: [PACKAGE_ROOTS] }],
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true, ignoreVoidReturningFunctions: true },
      ],
      // React ignores the result of an event handler, and actions report failures as results.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false, allowRegExp: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'document', 'localStorage', 'window'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_INTL_MEMBERS.map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        ...['formatRange', 'formatToParts', 'toSorted'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': ['error', SIGN_DISPLAY],
    },
  },
  {
    files: COMPONENT_FILES,
    ignores: TEST_FILES,
    rules: { 'no-restricted-syntax': ['error', SIGN_DISPLAY, ...LITERAL_TEXT] },
  },
  // A later entry replaces the patterns of an earlier one.
  restrictImports(['src/**'], [...APP_IMPORTS, RAW_TEXT]),
  restrictImports(COMPONENT_FILES, [...APP_IMPORTS, RAW_TEXT, STORAGE_VALUES]),
  restrictImports(['src/ui/**'], APP_IMPORTS),
  restrictImports(['src/domain/**'], [PACKAGES_EXCEPT_JOI]),
  restrictImports(['src/services/phone/**'], [PACKAGE_ROOTS, NODE_MODULES, RAW_TEXT]),
);
