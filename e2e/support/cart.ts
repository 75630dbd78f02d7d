import type { Page } from '@playwright/test';
import { button, openTab, press } from './steps';

/** Adds dishes that need no choice from the menu, and opens the cart. */
export async function fillCart(page: Page, ...dishes: string[]): Promise<void> {
  await openTab(page, 'Menu');
  await press(page, ...dishes.map((dish) => `Add ${dish}`));
  await openTab(page, 'Cart');
}

export const sendButton = (page: Page) => button(page, /^Send to kitchen/);

/** From the menu, by the bar at its foot. */
export async function sendCart(page: Page): Promise<void> {
  await press(page, /^View cart/);
  await sendButton(page).click();
}

export const cartLines = (page: Page, name?: string) =>
  page.getByRole('listitem', { name });

export const orderCard = (page: Page, number: number) =>
  page.getByRole('group', { name: `Order ${number}`, exact: true });
