module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'mobile',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/mobile'],
      transform: {
        '^.+\\.(js|ts|tsx)$': [
          'babel-jest',
          {
            configFile: require.resolve('./mobile/babel.config.js'),
            // The preset leaves `import()` to Metro.
            plugins: ['@babel/plugin-transform-dynamic-import'],
          },
        ],
      },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|@shopify/flash-list|@fortawesome/react-native))',
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './mobile/test/setup.js',
      ],
      setupFilesAfterEnv: ['./mobile/test/after.js'],
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      roots: ['<rootDir>/server', '<rootDir>/contract'],
      transform: {
        '\\.ts$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
    },
  ],
};
