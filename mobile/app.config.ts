import type { ExpoConfig } from 'expo/config';
import manifest from './package.json';

// Expo reads this file by itself, so it can't import the palette. A test keeps the two in step.
const BRAND_GREEN = '#2E7D32';
const PAGE_GREEN = '#F1F7F1';

const APP_ID = 'app.nearpaw';

/** Both stores need a higher one for each upload. */
const BUILD_NUMBER = 1;

/** Expo's template or a library would merge these in, and the app uses none of them. */
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

/** Apple's codes for why the app's libraries call these APIs, from their own manifests. */
const API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

/** What the server keeps about an account, in Apple's terms. */
const COLLECTED_DATA = [
  'Name',
  'UserID',
  'DeviceID',
  'PreciseLocation',
  'CoarseLocation',
  'PhotosorVideos',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PurchaseHistory',
];

const config: ExpoConfig = {
  name: 'Nearpaw',
  slug: 'nearpaw',
  scheme: 'nearpaw',
  version: manifest.version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/brand/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((kind) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/brand/adaptive-icon.png',
      monochromeImage: './assets/brand/adaptive-icon.png',
      backgroundColor: BRAND_GREEN,
    },
  },
  web: { output: 'single', favicon: './assets/brand/favicon.png' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  // Each `false` drops a permission that the plugin would ask for and the app never uses.
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/brand/mark.png', imageWidth: 112, backgroundColor: PAGE_GREEN },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Nearpaw uses your position to find pet care near you, or to place your own listing.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Nearpaw uses the photos that you choose for your profile, pets and listing.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.NEARPAW_API_URL, apiPort: process.env.NEARPAW_API_PORT },
};

export default config;
