import Constants from 'expo-constants';

const configured: string | undefined = Constants.expoConfig?.extra?.serverUrl;

export const serverUrl = (configured ?? 'http://localhost:3000').replace(
  /\/+$/,
  '',
);
