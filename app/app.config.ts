import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const APP_ID = 'app.tableside';
const serverUrl = process.env.SERVER_URL;
const facebookAppId = process.env.FACEBOOK_APP_ID;

const config: ExpoConfig = {
  name: 'Tableside',
  slug: 'tableside',
  // Google returns to the app's id, and Facebook to a scheme made from its own.
  scheme: [
    'tableside',
    APP_ID,
    ...(facebookAppId ? [`fb${facebookAppId}`] : []),
  ],
  version: '0.1.0',
  // vite.config.mts builds the web app.
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription:
        "The restaurant's server may be on this network.",
    },
  },
  android: { package: APP_ID },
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
