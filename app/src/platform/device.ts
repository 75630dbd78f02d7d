import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import type { Device } from '../live/connection';

let connected = true;
// `isInternetReachable` would be wrong here: a restaurant's own network may have no internet.
addNetworkStateListener((state) => {
  connected = state.isConnected !== false;
});

export const device: Device = {
  isOnline: () => connected,
  onNetworkChange(listener) {
    const subscription = addNetworkStateListener(listener);
    return () => subscription.remove();
  },
  onWake(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};

/** Nothing else writes to a phone app's storage. */
export function onStorageChange(_listener: () => void): void {}
