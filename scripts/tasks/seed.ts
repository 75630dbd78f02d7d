import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { seedDemo, YEAR_OF_ITEMS } from '../../bench/support/history';
import { MANY_DISHES } from '../../bench/support/restaurant';
import { buildProduct } from '../build/product';

const { values } = parseArgs({
  options: {
    dir: { type: 'string', default: 'demo-data/large' },
    dishes: { type: 'string', default: String(MANY_DISHES) },
    items: { type: 'string', default: String(YEAR_OF_ITEMS) },
  },
});
const size = { dishes: Number(values.dishes), items: Number(values.items) };

if (
  existsSync(values.dir) ||
  !Object.values(size).every(Number.isSafeInteger)
) {
  console.error(
    'Usage: npm run seed -- [--dir NEW_FOLDER] [--dishes COUNT] [--items COUNT]\nThe folder must not exist yet.',
  );
  process.exit(1);
}

await buildProduct();
console.log(`Seeding ${size.dishes} dishes and ${size.items} order items…`);
await seedDemo(resolve(values.dir), size);
console.log(`Open it with: npm run demo -- --dir ${values.dir}`);
