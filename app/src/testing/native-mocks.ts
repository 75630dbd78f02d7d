import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);

jest.mock('react-native-safe-area-context', () => ({
  __esModule: true,
  ...jest.requireActual<{ default: object }>(
    'react-native-safe-area-context/jest/mock',
  ).default,
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map<string, string>();
  return {
    getItem: (key: string) => secrets.get(key) ?? null,
    setItem: (key: string, value: string) => secrets.set(key, value),
  };
});

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));

jest.mock('expo-audio', () => {
  const player = { play() {}, pause() {}, remove() {}, async seekTo() {} };
  return {
    createAudioPlayer: () => player,
    useAudioPlayer: () => player,
    async setAudioModeAsync() {},
  };
});

jest.mock('expo-notifications', () => {
  const granted = async () => ({
    granted: true,
    status: 'granted',
    canAskAgain: true,
  });
  return {
    getPermissionsAsync: granted,
    requestPermissionsAsync: granted,
    getDevicePushTokenAsync: async () => ({ data: 'device' }),
    setNotificationHandler() {},
    async setNotificationChannelAsync() {},
    async scheduleNotificationAsync() {},
    AndroidImportance: {},
  };
});
