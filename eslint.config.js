const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'theme'];

const zones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth).map((above) => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `Imports point down: ${LAYERS.join(', ')}.`,
  }))
);

module.exports = defineConfig([
  { ignores: ['**/dist', 'build', 'ios', 'android', '**/.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['src/__tests__/**'], languageOptions: { globals: globals.jest } },
]);
