const onNode = {
  testEnvironment: 'node',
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
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transformIgnorePatterns: [
        'node_modules/(?!.*(react-native|@react-navigation|@notifee|uuid))',
      ],
    },
  ],
};
