import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { configs as typescriptConfigs } from 'typescript-eslint';

const MOBILE = 'apps/mobile';
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}'];

const barrelImports = {
  regex: '^(lucide-[a-z-]+|date-fns(-tz)?|@expo-google-fonts/[^/]+|@react-native-ai/apple)$',
  allowTypeImports: true,
  message: 'Import by subpath: the barrel adds the whole library to the bundle.',
};
const standInImports = {
  regex: '(^|/)(dev|test|e2e)/|^@starwend/preview',
  message: 'Product code receives stand-ins from an entry point and never imports them.',
};
const platformImports = {
  regex: '^(node:|react|@react-native|expo|@expo|@starwend/mobile)|/apps/',
  message: 'Core is platform-neutral. Add an interface to device.ts.',
};
const deviceImports = {
  regex:
    '^(expo-(audio|crypto|document-picker|file-system|haptics|image-manipulator|image-picker|linking|localization|notifications|sharing|sqlite)|@react-native-(ai|async-storage|community))(/|$)|/device/',
  message: 'Only src/device imports device modules. Call useServices().',
};
const databaseImports = {
  regex: '^drizzle-orm|/packages/core/',
  message: 'Call a use case from @starwend/core.',
};

function createUpwardImports(...directories) {
  return {
    regex: `^(\\.\\./)+(${directories.join('|')})/`,
    message: 'Imports point downward: route, component, hook, provider, lib, core.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [barrelImports, standInImports, ...patterns] },
      ],
    },
  };
}

function restrictAppImports(directory, ...upwardDirectories) {
  const upwardImports = createUpwardImports('app', ...upwardDirectories);
  return restrictImports(
    `${MOBILE}/${directory}/**`,
    deviceImports,
    databaseImports,
    upwardImports,
  );
}

export default defineConfig(
  globalIgnores([
    'server',
    '**/{dist,.expo,test-results}',
    `${MOBILE}/{android,ios}`,
    'packages/core/src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      // The compiler checks imports, and these rules parse every dependency to do the same.
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: {
      parserOptions: {
        project: [`${MOBILE}/tsconfig.json`, 'packages/core/tsconfig.json', 'tsconfig.json'],
      },
    },
    rules: {
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    // A stand-in implements an asynchronous interface with synchronous code.
    files: ['**/{dev,test,bench}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  restrictImports('packages/core/src/**', platformImports),
  restrictAppImports('{app,src}'),
  restrictAppImports('src/hooks', 'components'),
  restrictAppImports('src/providers', 'components', 'hooks'),
  restrictAppImports('src/{lib,theme}', 'components', 'hooks', 'providers'),
  restrictImports(
    `${MOBILE}/src/device/**`,
    createUpwardImports('app', 'components', 'hooks', 'providers'),
  ),
  restrictImports(`${MOBILE}/index.tsx`),
  {
    files: [`${MOBILE}/{app,src}/**`, 'packages/core/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'Buffer'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name='memo'] CallExpression[callee.name='useEffectEvent']",
          message: 'React 19.2 never updates an effect event in a memo component.',
        },
        {
          selector: "Literal[value='web']",
          message: 'The app has no web branch. Hand a stand-in in from dev/.',
        },
        {
          selector:
            'MemberExpression[property.name=/^(toSorted|formatRange|Segmenter|RelativeTimeFormat|DisplayNames|ListFormat|PluralRules|throwIfAborted)$/]',
          message:
            'Hermes or React Native may lack this built-in, though the preview and Jest have it.',
        },
      ],
    },
  },
);
