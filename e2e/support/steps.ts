import { expect, type Locator, type Page } from '@playwright/test';
import type { Reachable } from '../../server/src/testing/restaurant';

type Scope = Page | Locator;

export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

export const field = (scope: Scope, name: string) =>
  scope.getByRole('textbox', { name, exact: true });

export const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

/** By the start of its name, which may end in a count. */
export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();

export async function press(
  scope: Scope,
  ...names: (string | RegExp)[]
): Promise<void> {
  for (const name of names) await button(scope, name).click();
}

export async function fill(
  scope: Scope,
  fields: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(fields))
    await scope.getByLabel(label, { exact: true }).fill(text);
}

/** Opens a picker by the start of its name and takes one of its entries. */
export async function pick(page: Page, picker: string, entry: string) {
  await press(page, new RegExp(`^${picker}`));
  await page.getByRole('radio', { name: entry, exact: true }).click();
}

/** Presses the button that opens the system's file picker, and answers it. */
export async function chooseFile(
  page: Page,
  opener: string,
  name: string,
  content: string | Buffer,
  mimeType = 'application/octet-stream',
): Promise<void> {
  const opened = page.waitForEvent('filechooser');
  await press(page, opener);
  const chooser = await opened;
  await chooser.setFiles({ name, mimeType, buffer: Buffer.from(content) });
}

export async function signInByCode(
  page: Page,
  server: Reachable,
  email: string,
): Promise<void> {
  await fill(page, { 'Email address': email });
  await press(page, 'Send code');
  await fill(page, { 'Six-digit code': await server.codeFor(email) });
}
