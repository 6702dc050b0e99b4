module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as name`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      test: fileName => fileName?.endsWith('apiUrl.ts') ?? false,
      plugins: [['module:react-native-dotenv', { allowlist: ['TILLBOOK_API_URL'], quiet: true }]],
    },
    {
      // Kysely's file migration provider has a computed import(), which Metro rejects.
      test: fileName => fileName?.includes('node_modules/kysely/') ?? false,
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ],
};
