import Constants from 'expo-constants';

/** The server serves the web build itself; only the development bundler has an address of its own. */
export const serverUrl: string =
  (__DEV__ && Constants.expoConfig?.extra?.serverUrl) || window.location.origin;
