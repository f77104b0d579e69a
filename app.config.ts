import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

import { version } from './package.json';

const BACKGROUND_COLOR = '#000000';
const APPLICATION_ID = 'app.rinkreel';
const CAMERA_USAGE = 'Rinkreel uses the camera to film skating practice.';
const MICROPHONE_USAGE = 'Rinkreel records sound with your clips, so that a rehearsal can be matched to its music.';
const PHOTOS_USAGE = 'Rinkreel reads only the videos and photos that you choose to import.';

/** Apple's names for the data that the Privacy screen lists. All of it is stored under the user's account. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'PhotosorVideos',
  'AudioData',
  'OtherUserContent',
  'CustomerSupport',
  'CrashData',
];

/** AsyncStorage holds the offline log, and Android's default limit of 6 MB is too small for several seasons. */
const ASYNC_STORAGE_SIZE_MB = 200;

const config: ExpoConfig = {
  name: 'Rinkreel',
  slug: 'rinkreel',
  scheme: 'rinkreel',
  version,
  platforms: ['ios', 'android'],
  // Each screen sets its own orientation in the navigator.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // CocoaPods adds the libraries' reasons for required-reason APIs to this manifest.
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // A restored backup would bring back an old outbox without the clips that it refers to.
    allowBackup: false,
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR }],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USAGE, microphonePermission: MICROPHONE_USAGE, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      { photosPermission: PHOTOS_USAGE, cameraPermission: CAMERA_USAGE, microphonePermission: MICROPHONE_USAGE },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_USAGE,
        savePhotosPermission: 'Rinkreel saves the clips, sequence pictures and highlights that you choose to Photos.',
        granularPermissions: [],
      },
    ],
  ],
};

export default withGradleProperties(config, (gradleConfig) => ({
  ...gradleConfig,
  modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(ASYNC_STORAGE_SIZE_MB),
  ),
}));
