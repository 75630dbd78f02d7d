import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { newDevice } from './support/devices';
import { expect, expectAccessible, test as base } from './support/fixtures';
import { expectDishes } from './support/guest-menu';
import { writeQrVideo } from './support/qr-video';
import { expectText, fill, press } from './support/steps';
import { temporaryFolder } from './support/temporary-folder';

const test = base.extend<{
  /** Join, on a phone whose camera sees a QR code of this text, if the guest allows it. */
  phoneFacing: (text: string, answer?: 'allow' | 'deny') => Promise<Page>;
}>({
  async phoneFacing({ server }, use) {
    const folder = temporaryFolder();
    const video = join(folder.path, 'camera.y4m');
    const browser = await chromium.launch({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${video}`,
      ],
    });
    await use(async (text, answer = 'allow') => {
      await writeQrVideo(video, text);
      const page = await newDevice(browser, {
        baseURL: `http://localhost:${server.port}`,
        permissions: answer === 'allow' ? ['camera'] : [],
      });
      await page.goto('/guest/join');
      return page;
    });
    await browser.close();
    folder.remove();
  },
});

test('a wrong code is explained, and the right one joins however it is typed', async ({
  restaurant,
  openPage,
}) => {
  await restaurant.addDish('Soup', 500);
  const { code } = await restaurant.addTable('7');
  const page = await openPage('/guest/join');
  async function submit(typed: string) {
    await fill(page, { 'Table code': typed });
    await page.keyboard.press('Enter');
  }

  await submit('AB');
  await expectText(page, /A table code has \d+ letters and digits/);
  await submit('Z'.repeat(code.length));
  await expectText(page, 'No table has this code');
  await expectAccessible(page);
  await submit(` ${code.slice(0, 3)} ${code.slice(3)} `.toLowerCase());
  await expectDishes(page, 'Soup');
  await expectText(page, 'Table 7');
});

test('a link with an unknown code leads to the form', async ({
  restaurant,
  guestPage,
}) => {
  const { code } = await restaurant.addTable();
  const page = await guestPage({ code: 'Z'.repeat(code.length) });
  await expectText(page, 'No table has this code');
  await fill(page, { 'Table code': code });
  await press(page, 'See the menu');
  await expectText(page, 'Nothing available right now');
});

test("scanning a table's QR code joins it, with nothing fetched from elsewhere", async ({
  server,
  restaurant,
  phoneFacing,
}) => {
  await restaurant.addDish('Soup', 500);
  const { code } = await restaurant.addTable();
  const page = await phoneFacing(`${server.url}/t/${code}`);
  const hosts = new Set<string>();
  page
    .context()
    .on('request', (request) => hosts.add(new URL(request.url()).hostname));
  await press(page, 'Scan QR code');
  await expectDishes(page, 'Soup');
  expect([...hosts].filter(Boolean)).toEqual(['localhost']);
});

test("a QR code that is not a table's says so", async ({ phoneFacing }) => {
  const page = await phoneFacing('WIFI:S:Olive Yard;T:WPA;P:olives;;');
  await press(page, 'Scan QR code');
  await expectText(page, 'That QR code does not belong to a table');
});

test('with the camera denied, the code can still be typed', async ({
  restaurant,
  phoneFacing,
}) => {
  await restaurant.addDish('Soup', 500);
  const { code } = await restaurant.addTable();
  const page = await phoneFacing(code, 'deny');
  await press(page, 'Scan QR code');
  await expectText(page, 'The camera is not available');
  await fill(page, { 'Table code': code });
  await press(page, 'See the menu');
  await expectDishes(page, 'Soup');
});
