// The server writes this into a table's page, under the first dishes. While the app downloads, it
// joins the table and notes the guest's taps; src/platform/first-screen.web.ts takes over from it.
/* global document, window, localStorage */
{
  const screen = document.getElementById('first-screen');
  const { code } = screen.dataset;
  const stored = (name) =>
    JSON.parse(localStorage.getItem(`tableside.${name}`));
  const { lang, grid, diets, avoidedAllergens } = stored('preferences') ?? {};
  // Only the app can tell whether an earlier visit to this table has ended.
  const beenHere = stored('visit')?.code === code;
  const looksDifferent =
    (lang && lang !== document.documentElement.lang) ||
    grid ||
    diets?.length ||
    avoidedAllergens?.length;
  if (beenHere || looksDifferent) screen.remove();

  const ask = async (path, init) => {
    const signal = AbortSignal.timeout(10000);
    const response = await fetch(path, { ...init, signal });
    return response.ok ? response.json() : undefined;
  };
  // Whatever fails here, the app asks for again, and explains.
  const giveUp = () => undefined;

  const arrive = async () => {
    const wishes = lang ?? navigator.languages.slice(0, 10).join(',');
    const joined = await ask('/sessions', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ code, lang: wishes }),
    });
    if (!joined) return undefined;
    const menu = await ask(`/menu?lang=${wishes}`, {
      headers: { authorization: `Bearer ${joined.token}` },
    }).catch(giveUp);
    return { code, joined, menu };
  };

  const taps = [];
  screen.addEventListener('click', ({ target }) => {
    const control = target.closest('[data-tap]');
    if (!control) return;
    const { tap, id, count = 0 } = control.dataset;
    taps.push({ tap, id });
    if (tap === 'add') control.dataset.count = Number(count) + 1;
    else control.setAttribute('aria-busy', 'true');
  });

  window.firstScreen = {
    taps,
    arrival: beenHere ? undefined : arrive().catch(giveUp),
  };
}
