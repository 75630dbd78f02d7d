import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { device } from './device';

const TAG = 'board';

/** Keeps the screen on until the returned function is called. A browser refuses over plain http or on low battery. */
export function stayAwake(): () => void {
  const hold = () => void activateKeepAwakeAsync(TAG).catch(() => {});
  hold();
  // A browser lets go of the lock whenever the page is hidden.
  const stopWatching = device.onWake(hold);
  return () => {
    stopWatching();
    deactivateKeepAwake(TAG).catch(() => {});
  };
}
