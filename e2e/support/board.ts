import { expect, type Locator, type Page } from '@playwright/test';
import type { ApiClient } from '../../server/src/testing/api-client';

export const column = (page: Page, name: 'New' | 'Preparing' | 'Ready') =>
  page.getByRole('region', { name, exact: true });

export const tickets = (within: Page | Locator) =>
  within.getByTestId('ticket').filter({ visible: true });

export const expectLive = (page: Page) =>
  expect(page.getByText('Live', { exact: true })).toBeVisible();

/** The queue as the server has it: "Soup preparing". */
export async function queueOf(staff: ApiClient): Promise<string[]> {
  const items = await staff.call('GET /order-items');
  return items.map(({ name, status }) => `${name} ${status}`);
}

export const expectQueue = (staff: ApiClient, ...items: string[]) =>
  expect.poll(() => queueOf(staff)).toEqual(items);

/** Unblocks sound, and gives a function that counts the chimes played since. */
export async function countChimes(page: Page): Promise<() => Promise<number>> {
  await page.getByRole('heading', { level: 1 }).click();
  await expect(page.getByRole('switch', { name: 'Sound' })).toBeChecked();
  await page.evaluate(`{
    const { start } = AudioBufferSourceNode.prototype;
    window.chimes = 0;
    AudioBufferSourceNode.prototype.start = function () {
      window.chimes++;
      start.call(this);
    };
  }`);
  return () => page.evaluate<number>('window.chimes');
}
