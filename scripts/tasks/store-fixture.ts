// Stores a small database as this release writes it. Every later release must open it.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { temporaryFolder } from '../../e2e/support/temporary-folder';
import { version } from '../../package.json';
import { buildApp } from '../../server/src/app';
import { readConfig } from '../../server/src/config';
import { databaseFile } from '../../server/src/db/sqlite';
import { payAndClose } from '../../server/src/testing/shortcuts';
import { openServices } from '../../server/src/services';
import { openRestaurant } from '../../server/src/testing/restaurant';
import { ROOT } from '../command';

const data = temporaryFolder();
let lastLine = '';
const services = await openServices(
  readConfig({ DATA_DIR: data.path, LOG_LEVEL: 'error' }),
  { print: (line) => (lastLine = line) },
);
const app = await buildApp(services);
const url = await app.listen({ host: '127.0.0.1', port: 0 });
const { owner, addDish, seatGuest, advance } = await openRestaurant({
  url,
  codeFor: () => lastLine.slice(-6),
});

for (const role of ['admin', 'manager'] as const)
  await owner.call('POST /staff', {
    body: { email: 'keeper@example.com', role },
  });
await owner.call('POST /languages', { body: { code: 'ar', name: 'العربية' } });
const stock = await owner.call('POST /stock-items', {
  body: { name: 'Stock', unit: 'l', qty: 10, reorderLevel: 2 },
});
const picture = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'orange' },
})
  .png()
  .toBuffer();
const form = new FormData();
form.set('file', new Blob([new Uint8Array(picture)]), 'soup.png');
const dish = await addDish('Soup', 750, {
  names: { en: 'Soup', ar: 'شوربة' },
  photoUrl: (await owner.call('POST /photos', { body: form })).photoUrl,
  stockLinks: [{ stockItemId: stock.id, qtyPerServing: 0.25 }],
  optionGroups: [
    {
      names: { en: 'Size' },
      min: 0,
      max: 1,
      choices: [{ names: { en: 'Large' }, priceDeltaMinor: 100 }],
    },
  ],
});
const choiceIds = dish.optionGroups.flatMap(({ choices }) =>
  choices.map(({ id }) => id),
);
const order = {
  body: { lines: [{ dishId: dish.id, qty: 1, choiceIds, note: 'No salt' }] },
};

const departed = await seatGuest();
for (const item of (await departed.call('POST /orders', order)).items)
  await advance(item, 'served');
await departed.call('POST /ratings', {
  body: { dishId: dish.id, stars: 2, comment: 'Cold' },
});
await payAndClose(owner, departed.session.id);
await (await seatGuest()).call('POST /orders', order);
await app.close();

const folder = join(ROOT, 'server/src/backup/fixtures');
const file = join(folder, `${version}.db.gz`);
await mkdir(folder, { recursive: true });
await writeFile(file, gzipSync(await readFile(databaseFile(data.path))));
data.remove();
console.log(`Stored ${file}`);
