/** The app's directories in dependency order: each imports only the ones after it. */
const LAYERS = [
  {files: ['App.tsx', 'components/**'], forbidden: ['Database', 'Apis']},
  {files: ['lib/Stores/**'], forbidden: ['components', 'Database', 'Apis']},
  {files: ['lib/Services/**'], forbidden: ['components', 'Stores']},
  {
    files: ['lib/Database/**'],
    forbidden: ['components', 'Stores', 'Services', 'Apis'],
  },
  {
    files: ['lib/Apis/**'],
    forbidden: ['components', 'Stores', 'Services', 'Database'],
  },
  {
    files: ['lib/Helpers/**', 'lib/Platform/**', 'styles/**', 'types/**'],
    forbidden: ['components', 'Stores', 'Services', 'Database', 'Apis'],
  },
];

const forbidImports = directories => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: directories.map(directory => ({
        group: [`./**/${directory}/**`, `../**/${directory}/**`],
        message: `This file must not import from ${directory}/. See docs/architecture.md.`,
      })),
    },
  ],
});

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android/', 'ios/', 'test/fixtures/'],
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'no-console': 'error',
  },
  overrides: [
    ...LAYERS.map(({files, forbidden}) => ({
      files,
      rules: forbidImports([...forbidden, 'Platform', 'dev', 'test']),
    })),
    {files: ['index.js'], rules: forbidImports(['dev', 'test'])},
    {files: ['dev/**'], rules: forbidImports(['Platform'])},
    {
      files: ['components/**'],
      rules: {'react-native/no-color-literals': 'error'},
    },
    {
      files: ['dev/**', 'test/**'],
      env: {browser: true, es2022: true, node: true},
      rules: {'no-console': 'off'},
    },
  ],
};
