// Packages that ship only as ES modules, which Jest must compile.
const compileOnly = packages => [
  `/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`,
];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
          'dynamic-import-node',
        ],
      },
    ],
  },
  transformIgnorePatterns: compileOnly([
    'jose/',
    'openid-client/',
    'oauth4webapi/',
    'p-queue/',
    'p-retry/',
    'is-network-error/',
    '@rapideditor/country-coder/',
    'p-timeout/',
  ]),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/app/**/*.test.ts?(x)'],
      transformIgnorePatterns: compileOnly([
        '(jest-)?react-native',
        '@react-native',
        '@react-navigation',
        'expo',
        '@expo',
        'immer',
        '@reduxjs',
        'react-redux',
      ]),
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,contract,bench}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'e2e',
      testMatch: [
        '<rootDir>/e2e/**/*.test.ts',
        '<rootDir>/app/**/*.browser.ts',
      ],
    },
  ],
};
