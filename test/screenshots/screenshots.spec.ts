import type { Page, ViewportSize } from '@playwright/test';
import path from 'node:path';

import { fontSizes } from '../../mobile/lib/theme/tokens';
import { defineCatalogueTests } from './catalogue';
import { resizeViewport } from './viewport';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const MAX_FULL_HEIGHT = 1800;

const VARIANTS = [
  { name: '360', viewport: { width: 360, height: 740 } },
  { name: '412', viewport: { width: 412, height: 860 } },
  { name: '320', viewport: { width: 320, height: 640 }, hasFullHeightCopy: true },
  {
    name: '360-large-text',
    viewport: { width: 360, height: 740 },
    fontScale: 1.3,
    hasFullHeightCopy: true,
  },
];

/**
 * Imitates Android's font scale as a worst case: it ignores `maxFontSizeMultiplier`, and the app
 * still reads a `fontScale` of 1, so it does not switch to its layouts for a narrow screen.
 */
function buildFontScaleCss(fontScale: number): string {
  const buildRule = (selector, { fontSize, lineHeight }) =>
    `${selector} {
      font-size: ${fontSize * fontScale}px !important;
      line-height: ${lineHeight * fontScale}px !important;
    }`;
  return [
    ...Object.entries(fontSizes).map(([variant, size]) => buildRule(`.text-${variant}`, size)),
    buildRule('input, textarea', fontSizes.heading),
  ].join('\n');
}

/** Grows the viewport, because `fullPage` does not expand a scroll view. */
async function saveFullHeightCopy(page: Page, viewport: ViewportSize, filePath: string) {
  const hiddenHeight = await page
    .locator('[tabindex="0"]:not([aria-hidden="true"] *)')
    .evaluateAll((views) =>
      Math.max(...views.map((view) => view.scrollHeight - view.clientHeight)),
    );
  if (hiddenHeight <= fontSizes.body.lineHeight) return;
  const height = Math.min(viewport.height + hiddenHeight, MAX_FULL_HEIGHT);
  await resizeViewport(page, { ...viewport, height });
  await page.screenshot({ path: filePath });
}

defineCatalogueTests(async ({ page, language, screenName }) => {
  for (const { name, viewport, fontScale, hasFullHeightCopy } of VARIANTS) {
    const basePath = path.join(OUTPUT_DIRECTORY, `${language}-${name}`, screenName);
    const style = fontScale && (await page.addStyleTag({ content: buildFontScaleCss(fontScale) }));
    await resizeViewport(page, viewport);
    await page.screenshot({ path: `${basePath}.png` });
    if (hasFullHeightCopy) await saveFullHeightCopy(page, viewport, `${basePath}.full.png`);
    if (style) await style.evaluate((element) => element.remove());
  }
});
