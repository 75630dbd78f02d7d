import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openRestaurant } from '../testing/restaurant';
import { scratchFolder } from '../testing/scratch-folder';
import { startServer } from '../testing/test-server';

const APP_PAGE =
  '<html lang="en"><head><title>App</title></head><body><div id="root"></div></body></html>';

async function startSite(name = 'Olive Yard') {
  const webDir = scratchFolder();
  writeFileSync(join(webDir, 'index.html'), APP_PAGE);
  writeFileSync(join(webDir, 'first-screen.js'), 'standIn()');
  mkdirSync(join(webDir, 'assets'));
  writeFileSync(join(webDir, 'assets/texts-ar-N84RRbvj.js'), '');
  const { url, codeFor } = await startServer({}, {}, { webDir });
  const restaurant = await openRestaurant({ url, codeFor }, { name });
  const { code } = await restaurant.addTable();
  const page = async (languages = 'en', link = code) => {
    const headers = { 'accept-language': languages };
    return (await fetch(`${url}/t/${link}`, { headers })).text();
  };
  return { ...restaurant, page };
}

test("the page holds the first dishes in the guest's language, or else the restaurant's", async () => {
  const { owner, addDish, page } = await startSite();
  await owner.call('POST /languages', {
    body: { code: 'ar', name: 'العربية' },
  });
  await addDish('Soup', 500, { names: { en: 'Soup', ar: 'حساء' } });

  const arabic = await page('ko-KR, ar-EG;q=0.9, en;q=0.8');
  expect(arabic).toMatch(/<html lang="ar">.*dir="rtl".*>حساء</s);
  expect(arabic).toContain('href="/assets/texts-ar-N84RRbvj.js"');
  expect(arabic).not.toContain('>Soup');
  expect(await page('ko')).toMatch(/<html lang="en">.*>Soup<.*€5\.00/s);
});

test('only the top of a long menu is drawn', async () => {
  const { addDish, page } = await startSite();
  for (let number = 1; number <= 13; number++)
    await addDish(`Dish ${number}`, 500);
  const text = await page();
  expect(text).toContain('>Dish 12');
  expect(text).not.toContain('>Dish 13');
});

test("the restaurant's own words stay text", async () => {
  const words = `"></title><script>$&</script>`;
  const { addDish, page } = await startSite(words);
  await addDish(words, 500, { descriptions: { en: words } });
  const text = await page();
  expect(text.match(/<script>.*?<\/script>/gs)).toEqual([
    '<script>standIn()</script>',
  ]);
  const [, menu = ''] = /id="first-menu">(.*?)<\/script>/s.exec(text) ?? [];
  expect(JSON.parse(menu).restaurant.name).toBe(words);
  expect(text).toContain('&#60;script&#62;$&#38;&#60;/script&#62;');
});

test('fetching the page, as a link preview does, opens no Session', async () => {
  const { owner, addDish, page } = await startSite();
  await addDish('Soup', 500);
  expect(await page()).toContain('Soup');
  expect(await owner.call('GET /sessions')).toEqual([]);
});

test('a wrong code gets the app alone', async () => {
  const { page } = await startSite();
  expect(await page('en', 'WRONG')).toBe(APP_PAGE);
});
