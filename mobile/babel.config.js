const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      {path: path.join(__dirname, '.env'), allowlist: ['API_URL'], quiet: true},
    ],
  ],
  // Keeps the Paper components that the app does not use out of a release.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
