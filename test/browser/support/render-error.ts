import type { Page } from '@playwright/test';

import type { ConsoleErrors } from './console-errors';

/** Makes the next language change throw once, inside the root layout. */
export async function failNextLanguageChange(
  page: Page,
  consoleErrors: ConsoleErrors,
): Promise<void> {
  consoleErrors.allow(/The title cannot be set/);
  await page.evaluate(() => {
    Object.defineProperty(document, 'title', {
      configurable: true,
      set() {
        Reflect.deleteProperty(document, 'title');
        throw new Error('The title cannot be set.');
      },
    });
  });
}
