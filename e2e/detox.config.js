const APK_DIRECTORY = '../android/app/build/outputs/apk';

/** @type {Detox.DetoxConfig} */
module.exports = {
  testRunner: {
    args: { $0: 'jest', config: 'jest.config.js' },
  },
  behavior: {
    // Keeps Jest's `expect` in place. Tests import Detox's API explicitly.
    init: { exposeGlobals: false },
  },
  apps: {
    android: {
      type: 'android.apk',
      binaryPath: `${APK_DIRECTORY}/detox/app-detox.apk`,
      testBinaryPath: `${APK_DIRECTORY}/androidTest/detox/app-detox-androidTest.apk`,
      build:
        'cd ../android && ./gradlew -PwithDetox :app:assembleDetox :app:assembleDetoxAndroidTest',
    },
    ios: {
      type: 'ios.app',
      binaryPath: '../ios/build/Build/Products/Release-iphonesimulator/TeamStats.app',
      build:
        'cd ../ios && xcodebuild -workspace TeamStats.xcworkspace -scheme TeamStats -configuration Release -sdk iphonesimulator -derivedDataPath build',
    },
  },
  devices: {
    emulator: {
      type: 'android.emulator',
      device: { avdName: process.env.E2E_ANDROID_AVD ?? 'Pixel_9' },
    },
    simulator: {
      type: 'ios.simulator',
      device: { type: process.env.E2E_IOS_SIMULATOR ?? 'iPhone 17' },
    },
  },
  configurations: {
    android: { app: 'android', device: 'emulator' },
    ios: { app: 'ios', device: 'simulator' },
  },
};
