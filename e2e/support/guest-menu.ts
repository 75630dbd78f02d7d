import { expect, type Page } from '@playwright/test';
import type { TestRestaurant } from '../../server/src/testing/restaurant';
import { press } from './steps';

export const dishList = (page: Page) => page.getByTestId('dish-list');

export const menuRow = (page: Page, name?: string | RegExp) =>
  page.getByTestId('dish-row').filter({ hasText: name });

/** Exactly these dishes, in this order. */
export const expectDishes = (page: Page, ...names: string[]) =>
  expect(menuRow(page)).toHaveText(names.map((name) => new RegExp(`^${name}`)));

export const openDish = (page: Page, name: string) =>
  menuRow(page, name).getByText(name, { exact: true }).click();

/** Taps a category's chip, and waits until the list has come to rest with that heading on top. */
export async function goToCategory(page: Page, name: string): Promise<void> {
  await press(page, name);
  const list = await dishList(page).boundingBox();
  const heading = page.getByRole('heading', { name, exact: true });
  await expect(async () => {
    await heading.hover({ trial: true, timeout: 1000 });
    expect((await heading.boundingBox())?.y).toBe(list?.y);
  }).toPass({ timeout: 15_000 });
}

/** How far below the top of the window a dish stands. */
export const topOf = async (page: Page, name: string) =>
  (await menuRow(page, name).boundingBox())?.y;

/** Several screens of dishes, from "Starters 1" to "Drinks 8"; in Spanish, "Starters 1 (es)". */
export async function addLongMenu({ owner, addDish }: TestRestaurant) {
  await owner.call('POST /languages', {
    body: { code: 'es', name: 'Español' },
  });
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
