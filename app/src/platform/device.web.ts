import type { Device } from '../live/connection';

export const device: Device = {
  isOnline: () => navigator.onLine,
  onNetworkChange(listener) {
    window.addEventListener('online', listener);
    window.addEventListener('offline', listener);
    return () => {
      window.removeEventListener('online', listener);
      window.removeEventListener('offline', listener);
    };
  },
  onWake(listener) {
    const whenVisible = () => {
      if (!document.hidden) listener();
    };
    document.addEventListener('visibilitychange', whenVisible);
    return () => document.removeEventListener('visibilitychange', whenVisible);
  },
};

/** Another tab has written to storage, or may have while this one was frozen. */
export function onStorageChange(listener: () => void): void {
  window.addEventListener('storage', listener);
  device.onWake(listener);
}
