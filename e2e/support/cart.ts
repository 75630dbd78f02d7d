import { expect, type Page } from '@playwright/test';

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

/** Adds dishes that need no choice from the menu, and opens the cart. */
export async function fillCart(page: Page, ...dishes: string[]): Promise<void> {
  await openTab(page, 'Menu');
  for (const dish of dishes)
    await page
      .getByRole('button', { name: `Add ${dish}`, exact: true })
      .click();
  await openTab(page, 'Cart');
}

export const sendButton = (page: Page) =>
  page.getByRole('button', { name: /^Send to kitchen/ });

export const cartLines = (page: Page, name?: string) =>
  page.getByRole('listitem', { name });

export const orderCard = (page: Page, number: number) =>
  page.getByRole('group', { name: `Order ${number}`, exact: true });

export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
