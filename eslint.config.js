const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'src/testing/**'];

/** Allows files under `target` to import from `src/` only the directories in `allowed`. */
const restrictLayer = (target, allowed) => ({
  target,
  from: './src',
  except: allowed.map((directory) => `./${directory}`),
});

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'artifacts', 'coverage', 'server']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, even an empty one.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            restrictLayer('./src/core', ['core', 'api/types.ts']),
            restrictLayer('./src/api', ['api', 'core']),
            restrictLayer('./src/i18n', ['i18n', 'core', 'api/types.ts']),
            restrictLayer('./src/ui', ['ui', 'core', 'i18n']),
            restrictLayer('./src/services', ['services', 'core', 'api', 'i18n']),
            restrictLayer('./desktop', ['core', 'api', 'i18n', 'ui/tokens.ts']),
            { target: ['./app', './src', './desktop', './index.ts'], from: ['./dev', './e2e'] },
            { target: './src', from: ['./app', './desktop'] },
          ],
        },
      ],
    },
  },
]);
