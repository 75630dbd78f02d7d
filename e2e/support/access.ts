import { expect, type Locator, type Page } from '@playwright/test';
import { typeScale } from '@tableside/design';

/** Controls that reach past the window's side, unless a strip that scrolls sideways holds them. */
export const cutOff = (page: Page) =>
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

/** As a phone's text size does, this enlarges the words and leaves the boxes alone. */
export const DOUBLED_TEXT = Object.values(typeScale)
  .map(
    ({ fontSize, lineHeight }) =>
      `[style*="font-size: ${fontSize}px"] { font-size: ${2 * fontSize}px !important; line-height: ${2 * lineHeight}px !important }`,
  )
  .concat(
    `input, textarea { font-size: ${2 * typeScale.body.fontSize}px !important }`,
  )
  .join('\n');

export async function tabTo(page: Page, target: Locator): Promise<void> {
  await expect(target).toBeVisible();
  const isFocused = () =>
    target.evaluate((element) => element === document.activeElement);
  for (let presses = 0; presses < 80 && !(await isFocused()); presses++)
    await page.keyboard.press('Tab');
  await expect(target).toBeFocused();
}
