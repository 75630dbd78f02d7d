import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const serverUrl = process.env.SERVER_URL;

const config: ExpoConfig = {
  name: 'Tableside',
  slug: 'tableside',
  scheme: 'tableside',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: 'app.tableside',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        "The restaurant's server may be on this network.",
    },
  },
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
  extra: { serverUrl },
};

/** Android refuses plain http unless told, and a restaurant's own network often has nothing else. */
const allowPlainHttp = (base: ExpoConfig) =>
  withAndroidManifest(base, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$[
      'android:usesCleartextTraffic'
    ] = 'true';
    return mod;
  });

export default serverUrl?.startsWith('http:') ? allowPlainHttp(config) : config;
