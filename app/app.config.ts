import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Tableside',
  slug: 'tableside',
  scheme: 'tableside',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.tableside', supportsTablet: true },
  android: { package: 'app.tableside' },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-secure-store',
    'expo-localization',
    'expo-notifications',
    'expo-web-browser',
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR code on your table.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose pictures for your dishes.',
        microphonePermission: false,
      },
    ],
  ],
  extra: { serverUrl: process.env.SERVER_URL },
};

export default config;
