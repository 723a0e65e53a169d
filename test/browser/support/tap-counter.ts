import type { Page } from '@playwright/test';

/**
 * Counts the taps that reach the page from now until it reloads, and returns a function that reads
 * the count. Typing with `fill` is not a tap.
 */
export async function startTapCounter(page: Page): Promise<() => Promise<number>> {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    document.addEventListener('pointerdown', () => state.tapCount++, { capture: true });
    return state;
  });
  return () => counter.evaluate((state) => state.tapCount);
}
