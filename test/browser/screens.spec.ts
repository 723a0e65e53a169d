import AxeBuilder from '@axe-core/playwright';

import { defineCatalogueTests } from '../screenshots/catalogue';
import { resizeViewport } from '../screenshots/viewport';
import { expect, signIn, test } from './support';

const NARROW_VIEWPORT = { width: 320, height: 640 };
// i18next shows a missing message as its key, and a missing value as its placeholder.
const UNTRANSLATED_TEXT = /^[a-z]\w*$|(^|\s)[a-z]\w+([.:][a-z]\w+)+(\s|$)|{{/;

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode() // The app has no frames, so axe needs no second page to merge their results.
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text and controls that cross an edge of the window, and text that is wider than its own box. */
function listOverflowingElements(page) {
  return page
    .locator('[dir="auto"], [role="button"], input, textarea')
    .filter({ visible: true })
    .evaluateAll((elements) => {
      const isInHorizontalScroller = ({ parentElement: parent }) =>
        parent && (getComputedStyle(parent).overflowX === 'auto' || isInHorizontalScroller(parent));
      function isOutsideWindow(element) {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !isInHorizontalScroller(element);
      }
      const isClipped = (element) =>
        element.matches('div[dir], h1, h2') &&
        element.scrollWidth > element.clientWidth + 1 &&
        getComputedStyle(element).textOverflow !== 'ellipsis';
      return elements
        .filter((element) => isOutsideWindow(element) || isClipped(element))
        .map((element) => element.ariaLabel ?? element.textContent);
    });
}

async function listUntranslatedTexts(page) {
  const texts = await page
    .getByRole('main')
    .evaluate((main) => [
      ...main.innerText.split('\n'),
      ...[...main.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
      ...[...main.querySelectorAll('[placeholder]')].map((element) => element.placeholder),
    ]);
  return texts.filter((text) => UNTRANSLATED_TEXT.test(text));
}

// The consoleErrors fixture also fails each of these tests on a console error.
test.describe('every screen is accessible, translated and fits 320 px', () => {
  defineCatalogueTests(async ({ page, language, screenName }) => {
    await resizeViewport(page, NARROW_VIEWPORT);

    expect.soft(await listOverflowingElements(page), `overflow on ${screenName}`).toEqual([]);
    expect.soft(await listSeriousViolations(page), `axe on ${screenName}`).toEqual([]);
    if (language === 'bn') {
      expect.soft(await listUntranslatedTexts(page), `keys on ${screenName}`).toEqual([]);
    }
  });
});

test('a wide window shows the app in a centred column', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto('/');

  expect(await page.getByRole('main').boundingBox()).toEqual({
    x: 400,
    y: 0,
    width: 480,
    height: 800,
  });
});

test("the clinic's name takes a smaller size when the window narrows", async ({ page, clinic }) => {
  await signIn(page, clinic);

  await page.setViewportSize(NARROW_VIEWPORT);

  await expect(page.getByRole('heading', { name: clinic.name })).toHaveCSS('font-size', '16px');
});
