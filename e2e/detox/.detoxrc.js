const serverPort = 3456;
const prebuild = (platform) =>
  `cd ../../apps/client && export EXPO_PUBLIC_API_URL=http://localhost:${serverPort} && npx expo prebuild --platform ${platform}`;

module.exports = {
  testRunner: { args: { $0: 'jest', config: 'jest.config.js' } },
  apps: {
    ios: {
      type: 'ios.app',
      build: `${prebuild('ios')} && xcodebuild -workspace ios/*.xcworkspace -scheme FinancialLiteracyProgram -configuration Release -sdk iphonesimulator -derivedDataPath ios/build`,
      binaryPath:
        '../../apps/client/ios/build/Build/Products/Release-iphonesimulator/FinancialLiteracyProgram.app',
    },
    android: {
      type: 'android.apk',
      build: `${prebuild('android')} && cd android && ./gradlew assembleRelease assembleAndroidTest -DtestBuildType=release`,
      binaryPath: '../../apps/client/android/app/build/outputs/apk/release/app-release.apk',
      reversePorts: [serverPort],
    },
  },
  devices: {
    simulator: { type: 'ios.simulator', device: { type: process.env.DETOX_IPHONE ?? 'iPhone 17' } },
    emulator: { type: 'android.emulator', device: { avdName: process.env.DETOX_AVD ?? 'Pixel' } },
  },
  configurations: {
    ios: { device: 'simulator', app: 'ios' },
    android: { device: 'emulator', app: 'android' },
  },
};
