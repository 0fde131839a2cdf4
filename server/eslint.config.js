import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  globalIgnores(['dist']),
  js.configs.recommended,
  {
    files: ['**/*.ts'],
    extends: [tseslint.configs.strictTypeChecked, tseslint.configs.stylisticTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      // Output goes through the logger, whose serializer keeps users' text out.
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: ['**/dev/*', '**/test/*', '**/bench/*', '**/scripts/*'] },
      ],
    },
  },
  {
    // Response bodies and query results are untyped in tests.
    files: ['test/**'],
    extends: [tseslint.configs.disableTypeChecked],
  },
);
