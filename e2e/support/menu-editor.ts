import type { Page } from '@playwright/test';

export const dishRows = (page: Page) => page.getByTestId('editor-dish');

export const dishRow = (page: Page, name: string) =>
  dishRows(page).filter({ hasText: name });

export const editDish = (page: Page, name: string) =>
  dishRow(page, name).getByRole('button').click();

export const openPart = (page: Page, name: string) =>
  page
    .getByRole('tablist', { name: 'Parts of the menu' })
    .getByRole('tab', { name })
    .click();
