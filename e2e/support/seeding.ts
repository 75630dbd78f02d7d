import type { ApiClient } from '../../server/src/testing/api-client';
import {
  order,
  type TestRestaurant,
} from '../../server/src/testing/restaurant';

const LANGUAGE_NAMES = {
  ar: 'العربية',
  es: 'Español',
  ja: '日本語',
  'pt-BR': 'Português',
};

export const addLanguage = (
  owner: ApiClient,
  code: keyof typeof LANGUAGE_NAMES,
) =>
  owner.call('POST /languages', { body: { code, name: LANGUAGE_NAMES[code] } });

/** A dish of which this many portions are in stock. */
export async function addStockedDish(
  { owner, addDish }: TestRestaurant,
  name: string,
  portions: number,
) {
  const stock = await owner.call('POST /stock-items', {
    body: { name, unit: 'pc', qty: portions, reorderLevel: 0 },
  });
  return addDish(name, 500, {
    stockLinks: [{ stockItemId: stock.id, qtyPerServing: 1 }],
  });
}

/** Puts these dishes on the menu, and has a new table order one of each. */
export async function addTicket(
  { addDish, seatGuest }: TestRestaurant,
  ...names: string[]
) {
  const dishes = [];
  for (const name of names) dishes.push(await addDish(name, 500));
  const guest = await seatGuest();
  return { guest, items: (await order(guest, ...dishes)).items };
}

/** Several screens of dishes, from "Starters 1" to "Drinks 8"; in Spanish, "Starters 1 (es)". */
export async function addLongMenu({ owner, addDish }: TestRestaurant) {
  await addLanguage(owner, 'es');
  const both = (en: string) => ({ en, es: `${en} (es)` });
  const ids = new Map<string, string>();
  for (const category of ['Starters', 'Grill', 'Desserts', 'Drinks']) {
    const { id: categoryId } = await owner.call('POST /categories', {
      body: { names: both(category) },
    });
    for (let number = 1; number <= 8; number++) {
      const name = `${category} ${number}`;
      const dish = await addDish(name, 450, {
        categoryId,
        names: both(name),
        // Rows are taller in Spanish, so the same offset is another place.
        descriptions: { en: 'Good', es: 'Muy bueno y casero. '.repeat(6) },
      });
      ids.set(name, dish.id);
    }
  }
  return (name: string) => ({ id: ids.get(name) ?? name });
}
