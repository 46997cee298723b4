import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
}

/** Text that is showing but runs past a side of the window. */
function textPastTheEdge(): string[] {
  const texts = [...document.querySelectorAll('#root *, [aria-modal] *')]
    .filter((element) => element.matches('input, textarea') || element.firstChild instanceof Text)
    .filter((element) => !element.closest('[aria-hidden="true"]'));
  if (!texts.some((element) => element.textContent)) return ['No text was found'];
  return texts
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return width > 0 && (left < -1 || right > window.innerWidth + 1);
    })
    .map((element) => element.textContent);
}

/** Checks the screen at 320 px wide with text at 200%, and leaves it so. */
export async function expectToHoldWhenCramped(page: Page): Promise<void> {
  await page.setViewportSize({ width: 320, height: 640 });
  await page.evaluate(() => (document.documentElement.style.fontSize = '200%'));
  await expect.poll(() => page.evaluate(textPastTheEdge)).toEqual([]);
}
