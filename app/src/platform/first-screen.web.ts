import type { Arrival, EarlyTap, EarlyUse } from './first-screen-types';

declare global {
  interface Window {
    /** Set by first-screen-script.ts, on a table's page only. */
    firstScreen?: {
      picksOtherLang: boolean;
      taps: EarlyTap[];
      arrival?: Promise<Arrival | undefined>;
    };
  }
}

/** The table that the page has joined, if any. The app then starts at its menu. */
export async function takeArrival(): Promise<Arrival | undefined> {
  const arrival = await window.firstScreen?.arrival;
  if (!arrival) return undefined;
  history.replaceState(null, '', '/guest/menu');
  const menu = document.getElementById('first-menu')?.textContent;
  return menu && !window.firstScreen?.picksOtherLang
    ? { ...arrival, menu: JSON.parse(menu) }
    : arrival;
}

function placeIn(list: HTMLElement | null): EarlyUse['place'] {
  if (!list?.scrollTop) return undefined;
  const edge = list.getBoundingClientRect().top;
  return [...list.querySelectorAll<HTMLElement>('[data-place]')]
    .map((part) => ({
      id: part.dataset.place ?? '',
      top: part.getBoundingClientRect().top - edge,
    }))
    .find(({ top }) => top >= 0);
}

/** Removes the page that the server wrote, uncovering the app, and tells what the guest did on it. */
export function takeFirstScreen(): EarlyUse | undefined {
  const screen = document.getElementById('first-screen');
  if (!screen) return undefined;
  // A mouse button that is down now would come up on another element, and click nothing.
  if (matchMedia('(pointer: fine)').matches)
    screen.querySelector<HTMLElement>('[data-tap]:active')?.click();
  const search = screen.querySelector('input');
  const use = {
    taps: window.firstScreen?.taps ?? [],
    search: search?.value ?? '',
    place: placeIn(screen.querySelector('main')),
  };
  // Moved before the old field goes, so that a phone's keyboard stays open.
  if (search === document.activeElement)
    document.querySelector<HTMLElement>('#root [role=searchbox]')?.focus();
  screen.remove();
  return use;
}
