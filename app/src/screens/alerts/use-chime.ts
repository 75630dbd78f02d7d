import type { Chime } from '../../platform/chimes';
import { speaker } from '../../platform/speaker';
import { usePreference } from '../../store/hooks';

/** An order's items, or a backlog after an outage, arrive in a burst that deserves one chime. */
const BURST_MS = 1500;

const lastPlayed = new Map<Chime, number>();

export function useChime(): (chime: Chime) => void {
  const [sound] = usePreference('sound');
  return (chime) => {
    const now = performance.now();
    if (!sound || now - (lastPlayed.get(chime) ?? -Infinity) < BURST_MS) return;
    lastPlayed.set(chime, now);
    speaker.play(chime);
  };
}
