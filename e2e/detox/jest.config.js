module.exports = {
  rootDir: '..',
  testMatch: ['<rootDir>/detox/*.detox.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      { presets: ['@babel/preset-typescript'], plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  testTimeout: 30 * 60_000,
  maxWorkers: 1,
  globalSetup: require.resolve('detox/runners/jest/globalSetup'),
  globalTeardown: require.resolve('detox/runners/jest/globalTeardown'),
  reporters: [require.resolve('detox/runners/jest/reporter')],
  testEnvironment: require.resolve('detox/runners/jest/testEnvironment'),
};
