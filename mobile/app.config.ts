import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Nearpaw',
  slug: 'nearpaw',
  scheme: 'nearpaw',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.nearpaw' },
  android: { package: 'app.nearpaw' },
  web: { output: 'single' },
  experiments: { baseUrl: '/app', reactCompiler: true },
  // Each `false` drops a permission that the plugin would ask for and the app never uses.
  plugins: [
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
