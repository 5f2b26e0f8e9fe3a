import type { ExpoConfig } from 'expo/config';

const BRAND_GREEN = '#2E7D32';
const PAGE_GREEN = '#F1F7F1';

const config: ExpoConfig = {
  name: 'Nearpaw',
  slug: 'nearpaw',
  scheme: 'nearpaw',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/brand/icon.png',
  ios: { bundleIdentifier: 'app.nearpaw' },
  android: {
    package: 'app.nearpaw',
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
        locationWhenInUsePermission: 'Nearpaw uses your position to find pet care near you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Nearpaw uses the photos that you choose for your pets and listing.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.NEARPAW_API_URL },
};

export default config;
