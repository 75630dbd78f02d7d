import type { Locator, Page } from '@playwright/test';

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });

export const dishRows = (page: Page) => page.getByTestId('editor-dish');

export const dishRow = (page: Page, name: string) =>
  dishRows(page).filter({ hasText: name });

export const openDish = (page: Page, name: string) =>
  dishRow(page, name).getByRole('button').click();

export const openTab = (page: Page, name: string) =>
  page
    .getByRole('tablist', { name: 'Parts of the menu' })
    .getByRole('tab', { name })
    .click();

/** Opens a picker by the start of its name and takes one of its entries. */
export async function pick(page: Page, picker: string, entry: string) {
  await page.getByRole('button', { name: new RegExp(`^${picker}`) }).click();
  await page.getByRole('radio', { name: entry, exact: true }).click();
}
