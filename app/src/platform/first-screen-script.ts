// Built on its own, and written by the server into a table's page. While the app downloads, it joins
// the table and notes the guest's taps; first-screen.web.ts takes over from it. Import no library.
import { languageWishes } from '../locales/language-wishes';
import type { Visit } from '../services/credentials';
import { REQUEST_TIMEOUT_MS } from '../services/request-timeout';
import type { Preferences } from '../store/preferences';
import { storageKey } from '../store/storage-key';
import type { Arrival } from './first-screen-types';

const stored = <T>(name: string): Partial<T> =>
  JSON.parse(localStorage.getItem(storageKey(name)) ?? 'null') ?? {};

/** If this fails, the app asks again, and explains. */
async function join(code: string, lang: string): Promise<Arrival | undefined> {
  try {
    const response = await fetch('/sessions', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, lang }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) return undefined;
    return { code, lang, joined: await response.json() };
  } catch {
    return undefined;
  }
}

function noteTaps(screen: HTMLElement): DOMStringMap[] {
  const taps: DOMStringMap[] = [];
  for (const control of screen.querySelectorAll<HTMLElement>('[data-tap]')) {
    const { dataset } = control;
    control.addEventListener('click', () => {
      taps.push(dataset);
      if (dataset.tap === 'add')
        dataset.count = String(Number(dataset.count ?? 0) + 1);
      else control.setAttribute('aria-busy', 'true');
    });
  }
  return taps;
}

/** `loading="lazy"` would fetch several screens ahead, and hold up the app on a weak connection. */
function showPhotosInView(screen: HTMLElement): void {
  for (const photo of screen.querySelectorAll('img')) {
    new IntersectionObserver((changes, observer) => {
      if (!changes.some(({ isIntersecting }) => isIntersecting)) return;
      photo.src = photo.dataset.src ?? '';
      observer.disconnect();
    }).observe(photo);
  }
}

function standIn(screen: HTMLElement, code: string): void {
  const { lang, grid, diets, avoidedAllergens } =
    stored<Preferences>('preferences');
  // Only the app can tell whether an earlier visit to this table has ended.
  const beenHere = stored<Visit>('visit').code === code;
  const picksOtherLang = !!lang && lang !== document.documentElement.lang;
  const looksDifferent =
    picksOtherLang || grid || diets?.length || avoidedAllergens?.length;
  if (beenHere || looksDifferent) screen.remove();
  else showPhotosInView(screen);

  Object.assign(window, {
    firstScreen: {
      picksOtherLang,
      taps: noteTaps(screen),
      arrival: beenHere ? undefined : join(code, languageWishes(lang)),
    },
  });
}

const page = document.getElementById('first-screen');
if (page?.dataset.code) standIn(page, page.dataset.code);
