import { expect, type Page } from '@playwright/test';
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
