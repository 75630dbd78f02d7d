import type { Locator, Page } from '@playwright/test';
import type { TestServer } from './test-server';

export const button = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true });

export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name }).click();

export async function press(
  scope: Page | Locator,
  ...names: string[]
): Promise<void> {
  for (const name of names) await button(scope, name).click();
}

export async function fill(
  scope: Page | Locator,
  fields: Record<string, string>,
): Promise<void> {
  for (const [label, text] of Object.entries(fields))
    await scope.getByLabel(label, { exact: true }).fill(text);
}

export async function signInByCode(
  page: Page,
  server: TestServer,
  email: string,
): Promise<void> {
  await fill(page, { 'Email address': email });
  await press(page, 'Send code');
  await fill(page, { 'Six-digit code': await server.codeFor(email) });
}
