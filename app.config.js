const { iosBundleId, androidPackage } = require('./identifiers.json');
const { version } = require('./package.json');

const LAUNCH_COLORS = { light: '#f0f7ff', dark: '#1a1a2e' };

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Mental Math',
  slug: 'mental-math-training',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: iosBundleId,
    buildNumber: '3',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Expo brings in expo-file-system, whose precompiled build lacks its source's manifest.
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1'],
        },
      ],
    },
  },
  android: {
    package: androidPackage,
    versionCode: 3,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LAUNCH_COLORS.dark,
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { name: 'Mental Math Training', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        // Built with Xcode 27, SDK 57 crashes at launch without a scene manifest.
        ios: { enableSceneSupport: true },
        android: { enableMinifyInReleaseBuilds: true },
      },
    ],
    ['./plugins/withLaunchColors', LAUNCH_COLORS],
  ],
};
