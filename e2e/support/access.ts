import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import { typeScale } from '@tableside/design';
import { PHONE, TABLET } from './chromium';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_AA)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map(
      ({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`,
    ),
  );
  expect(problems).toEqual([]);
}

/** Controls that reach past the window's side, unless a strip that scrolls sideways holds them. */
const cutOff = (page: Page) =>
  page
    .locator(
      'input, textarea, button, [role=switch], [role=radio], [role=checkbox]',
    )
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => {
          for (let box = control.parentElement; box; box = box.parentElement)
            if (getComputedStyle(box).overflowX === 'auto') return false;
          const { left, right } = control.getBoundingClientRect();
          return left < 0 || right > innerWidth + 1;
        })
        .map((control) => control.ariaLabel ?? control.textContent),
    );

export async function expectAccessibleAndWhole(page: Page): Promise<void> {
  await expectAccessible(page);
  expect(await cutOff(page)).toEqual([]);
}

/** As a phone's text size does, this enlarges the words and leaves the boxes alone. */
const DOUBLED_TEXT = Object.values(typeScale)
  .map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"] { font-size: ${2 * fontSize}px !important; line-height: ${2 * lineHeight}px !important }`,
  )
  .concat(
    `input, textarea { font-size: ${2 * typeScale.body.fontSize}px !important }`,
  )
  .join('\n');

export const VIEWING_CONDITIONS = [
  { name: 'on a tablet', viewport: TABLET },
  { name: 'at 320 px', viewport: { width: 320, height: 640 } },
  { name: 'with 200% text', viewport: PHONE, css: DOUBLED_TEXT },
];

export async function tabTo(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  const isFocused = () =>
    target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 80 && !(await isFocused()); presses++)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
}
