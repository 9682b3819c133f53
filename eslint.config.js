const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A feature imports only features on a lower level. */
const FEATURE_LEVELS = [
  ['meals', 'preferences', 'reflections'],
  ['foods', 'saved-meals', 'water', 'weight', 'fasting', 'subscription'],
  ['meal-editor', 'scan', 'ask', 'reminders', 'backup', 'csv-import-export'],
  ['today', 'journal', 'progress', 'add-food', 'settings', 'onboarding'],
];
/** A layer imports only the layers before it. */
const LAYERS = ['domain', 'infrastructure', 'application', 'ui'];

const featureZones = FEATURE_LEVELS.flatMap((features, level) =>
  features.map((feature) => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature, ...FEATURE_LEVELS.slice(0, level).flat()],
    message: 'A feature imports only features on a lower level.',
  })),
);
const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `src/features/*/${layer}/**`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `src/features/*/${higherLayer}/**`),
  message: 'Imports run ui → application → infrastructure → domain.',
}));
const directoryZones = [
  { target: 'src/shared', from: ['src/features', 'src/app'] },
  { target: 'src/features', from: 'src/app' },
  { target: ['src', 'modules', 'index.ts'], from: 'dev' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', '**/*.generated.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev}/**', group: 'internal' }],
        },
      ],
      // These rules parse every imported module to repeat checks that tsc makes.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...featureZones, ...layerZones, ...directoryZones] },
      ],
    },
  },
]);
