// Adds no entry to the browser's history, which is React Navigation's alone to keep.
import { useEffect, useEffectEvent } from 'react';

declare global {
  interface Window {
    CloseWatcher?: new () => EventTarget & { destroy: () => void };
  }
}

/** How to close each open dialog, the topmost last. */
const closers: (() => void)[] = [];
let watcher: { destroy: () => void } | undefined;

/** Android's Back, and Escape. A watcher serves once, and several at a time may all fire on one press. */
function watchCloseRequests(): void {
  watcher?.destroy();
  if (!window.CloseWatcher || closers.length === 0) return;
  const next = new window.CloseWatcher();
  next.addEventListener('close', () => {
    closers.at(-1)?.();
    watchCloseRequests();
  });
  watcher = next;
}

// The browser's own Back button. It cannot be stopped from leaving the site, or twice with no tap between.
window.navigation?.addEventListener('navigate', (event) => {
  const close = closers.at(-1);
  const isBack = event.navigationType === 'traverse' && event.userInitiated;
  if (!close || !isBack || !event.cancelable) return;
  event.preventDefault();
  close();
});

export function useBackToClose(close: () => void): (() => void) | undefined {
  const closeLatest = useEffectEvent(close);
  useEffect(() => {
    const closer = () => closeLatest();
    closers.push(closer);
    watchCloseRequests();
    return () => {
      closers.splice(closers.indexOf(closer), 1);
      watchCloseRequests();
    };
  }, []);
  // `Modal` would answer the same Escape a second time.
  return window.CloseWatcher ? undefined : close;
}
