import { chromium } from '@playwright/test';
import { MAX_ID_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@shanko/domain';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { getChromiumLaunchOptions } from '../../../test/support/chromium';
import { inspectPdf } from '../../../test/support/inspect-pdf';
import { buildSlip } from '../../../test/support/slip-factory';
import { renderSlipHtml } from './slip-html';

const A4_PAGE = { widthPt: 595, heightPt: 842 };
const VIRAMA = '\u09CD';
const ZERO_WIDTH_NON_JOINER = '\u200C';

function readFontUrl(weight) {
  const fontPath = createRequire(import.meta.url).resolve(
    `@expo-google-fonts/noto-sans-bengali/${weight}/NotoSansBengali_${weight}.ttf`,
  );
  return `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
}

const fonts = { regular: readFontUrl('400Regular'), bold: readFontUrl('600SemiBold') };
let browser;
let page;

beforeAll(async () => {
  // The conditions of Android's print WebView in a clinic without signal.
  const launchOptions = getChromiumLaunchOptions();
  launchOptions.args.push('--blink-settings=minimumFontSize=8');
  browser = await chromium.launch(launchOptions);
  page = await browser.newPage({ offline: true, javaScriptEnabled: false });
});

afterAll(() => browser.close());

async function printSlip(overrides) {
  await page.setContent(renderSlipHtml(buildSlip(overrides), fonts));
  return inspectPdf(await page.pdf({ preferCSSPageSize: true }));
}

function buildTexts(text) {
  return { reason: text, provisionalDiagnosis: text, pretransferTreatment: text };
}

describe('Bangla in the PDF', () => {
  it('uses only the embedded font', async () => {
    const { fontNames } = await printSlip({});
    expect(fontNames).toEqual(new Set(['NotoSansBengali-Regular', 'NotoSansBengali-SemiBold']));
  });

  // A virama is drawn as a glyph of its own only where a conjunct is not joined.
  it('joins conjuncts', async () => {
    const { drawnCharacters } = await printSlip({ clinic: { uhcName: 'স্বাস্থ্য কমপ্লেক্স' } });
    expect(drawnCharacters).toContain('ম');
    expect(drawnCharacters).not.toContain(VIRAMA);
  });

  it('draws the virama where a non-joiner splits a conjunct', async () => {
    const uhcName = `কমপ${VIRAMA}${ZERO_WIDTH_NON_JOINER}লেক্স`;
    expect((await printSlip({ clinic: { uhcName } })).drawnCharacters).toContain(VIRAMA);
  });
});

describe('the page', () => {
  it('is one A4 sheet', async () => {
    expect((await printSlip({})).pages).toEqual([A4_PAGE]);
  });

  it.each([
    ['Bangla prose', 'শ্বাসকষ্ট বাড়ছে, ওষুধে জ্বর কমেনি। '],
    ['English prose', 'Breathing is worse and the fever persists. '],
    ['wide Latin letters', 'W'],
    ['wide Bangla letters', 'ঞৌ'],
    ['long words', `${'W'.repeat(60)} `],
    ['line breaks', 'ক\n'],
    ['eight long lines', `${'W'.repeat(249)}\n`],
  ])('stays one sheet with every text at its limit in %s', async (_description, pattern) => {
    const name = ''.padEnd(MAX_SHORT_TEXT_LENGTH, pattern).trim();
    const { pages } = await printSlip({
      escalation: buildTexts(''.padEnd(MAX_LONG_TEXT_LENGTH, pattern).trim()),
      clinic: { name, union: name, upazila: name, uhcName: name },
      patient: { id: 'W'.repeat(MAX_ID_LENGTH), name, village: name },
      provider: { name },
    });
    expect(pages).toEqual([A4_PAGE]);
  });

  it.each(['<img src=x> & <b>BP</b> < 90', '</dd></main><h1>"x"', '$& {{name}} &amp;'])(
    'shows %s as typed',
    async (text) => {
      await printSlip({ escalation: buildTexts(text), patient: { name: text } });
      expect(await page.getByText(text, { exact: true }).count()).toBe(4);
    },
  );
});
