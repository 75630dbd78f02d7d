import type { Locator } from '@playwright/test';
import { cartLines } from './support/cart';
import { expect, test } from './support/fixtures';
import {
  dishList,
  expectDishes,
  goToCategory,
  menuRow,
  topOf,
} from './support/guest-menu';
import { addLanguage, addLongMenu } from './support/seeding';
import { button, openTab, press } from './support/steps';

test('acceptance check 6: a dish with no translation shows in the default language', async ({
  restaurant,
  guestPage,
}) => {
  await addLanguage(restaurant.owner, 'ja');
  await restaurant.addDish('Soup', 500, {
    names: { en: 'Soup', ja: 'スープ' },
  });
  await restaurant.addDish('Bread', 200);
  const page = await guestPage(await restaurant.addTable(), {
    locale: 'ja-JP',
  });
  await expectDishes(page, 'スープ', 'Bread');
  await expect(button(page, 'Breadを追加')).toBeVisible();
});

test('a language switch keeps the cart and the place, and is remembered', async ({
  restaurant,
  guestPage,
}) => {
  await addLongMenu(restaurant);
  const page = await guestPage();
  await expect(dishList(page)).toBeVisible();
  await goToCategory(page, 'Desserts');
  await press(page, 'Add Desserts 1');
  const top = await topOf(page, 'Desserts 1');

  await press(page, 'Language: English');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(menuRow(page, 'Desserts 1 (es)')).toContainText('4,50 €');
  await expect.poll(() => topOf(page, 'Desserts 1')).toBe(top);

  await page.reload();
  await expect(button(page, 'Idioma: Español')).toBeVisible();
  await openTab(page, 'Carrito');
  await expect(cartLines(page)).toHaveText([/Desserts 1 \(es\)/]);
});

/** A text's characters as they are drawn, from left to right. */
const asDrawn = (text: Locator) =>
  text.evaluate(({ firstChild: node }) => {
    if (!(node instanceof Text)) return '';
    const range = document.createRange();
    return Array.from(node.data, (letter, index) => {
      range.setStart(node, index);
      range.setEnd(node, index + 1);
      return { letter, x: range.getBoundingClientRect().x };
    })
      .sort((a, b) => a.x - b.x)
      .map(({ letter }) => letter)
      .join('');
  });

test('an Arabic menu is mirrored, and keeps a Latin name and its numbers in reading order', async ({
  restaurant,
  guestPage,
}) => {
  await addLanguage(restaurant.owner, 'ar');
  await restaurant.addDish('7UP 330ml', 350);
  const page = await guestPage(await restaurant.addTable(), { locale: 'ar' });
  const row = menuRow(page);
  const price = await row.getByText('3.50').boundingBox();
  const add = await row.getByRole('button', { name: 'أضف' }).boundingBox();
  expect(add?.x).toBeLessThan(price?.x ?? 0);
  expect(await asDrawn(row.getByText('7UP 330ml'))).toBe('7UP 330ml');

  for (const name of ['أضف', 'زيادة'])
    await row.getByRole('button', { name }).click();
  const bar = page.getByRole('button', { name: 'عرض السلة' });
  expect(await asDrawn(bar.getByText('€'))).toContain('7.00');
  await bar.click();
  expect(await asDrawn(cartLines(page).getByText('7UP 330ml'))).toBe(
    '7UP 330ml',
  );
  await expect(cartLines(page)).toContainText('7.00');
});
