import type { SlipField } from './slip-content';

// Android prints with JavaScript disabled, so text is fitted by an upper bound of its width.

export const LINE_HEIGHT = 1.4;
// Android's WebView enlarges any smaller text.
const MIN_FONT_SIZE_PT = 6;
const FONT_SIZE_STEP_PT = 0.5;
const WIDTH_SCALE_STEP = 0.95;
const MAX_TYPED_LINES = 8;

// Upper bounds of Noto Sans Bengali's advance widths, for one UTF-16 code unit.
const WIDEST_CHARACTER_EM = 1.2;
const CHARACTER_WIDTHS = [
  { pattern: /[\u0981\u09BC\u09C1-\u09C4\u09CD]/, widthEm: 0 },
  { pattern: /[ .,:;ijl\u09BE-\u09C0]/, widthEm: 0.29 },
  { pattern: /[()/frt।\u0982\u0983\u09C7\u09C8-]/, widthEm: 0.44 },
  { pattern: /[0-9a-ln-vx-z০-৯ইঘচছটঠঢণদধনবমযরষসহৎ\u09CB\u09CC]/, widthEm: 0.66 },
  { pattern: /[A-LN-VX-Zwউএওকখগঙঝডতথপফভলশ]/, widthEm: 0.84 },
];

export interface TextBox {
  widthPt: number;
  heightPt: number;
  maxFontSizePt: number;
}

export interface FittedField extends SlipField {
  fontSizePt: number;
  /** Below 1 when the text must be condensed to fit at the minimum font size. */
  widthScale: number;
}

function estimateWidthEm(text: string): number {
  return text.split('').reduce((total, character) => {
    const match = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return total + (match?.widthEm ?? WIDEST_CHARACTER_EM);
  }, 0);
}

/** Wraps as a browser does: at spaces, and inside a word only when it is wider than a line. */
function countWrappedLines(wordWidthsEm: number[], lineWidthEm: number): number {
  let lineCount = 0;
  let freeWidthEm = 0;
  for (const wordWidthEm of wordWidthsEm) {
    if (wordWidthEm > freeWidthEm) {
      const newLineCount = Math.ceil(wordWidthEm / lineWidthEm);
      lineCount += newLineCount;
      freeWidthEm = newLineCount * lineWidthEm;
    }
    freeWidthEm -= wordWidthEm;
  }
  return lineCount;
}

/** Drops blank lines, and joins all lines if there are more than `maxLineCount`. */
function compactLines(text: string, maxLineCount: number): string {
  const lines = text.split(/\s*[\r\n]\s*/);
  return lines.join(lines.length > maxLineCount ? '; ' : '\n');
}

/** Sets the values as large as they fit in `box`, one under another. No text is ever cut. */
export function fitFields(fields: SlipField[], box: TextBox): FittedField[] {
  const boxLineCount = box.heightPt / (MIN_FONT_SIZE_PT * LINE_HEIGHT);
  const maxLineCount = Math.min(MAX_TYPED_LINES, boxLineCount / fields.length);
  const compactFields = fields.map(({ label, value }) => ({
    label,
    value: compactLines(value, maxLineCount),
  }));
  const paragraphs = compactFields
    .flatMap(({ value }) => value.split('\n'))
    .map((paragraph) => paragraph.split(' ').map((word) => estimateWidthEm(`${word} `)));

  function isOverflowing(fontSizePt: number, widthScale: number): boolean {
    const lineWidthEm = box.widthPt / fontSizePt / widthScale;
    const lineCount = paragraphs.reduce(
      (total, wordWidthsEm) => total + countWrappedLines(wordWidthsEm, lineWidthEm),
      0,
    );
    return lineCount * fontSizePt * LINE_HEIGHT > box.heightPt;
  }

  let fontSizePt = box.maxFontSizePt;
  let widthScale = 1;
  while (isOverflowing(fontSizePt, widthScale)) {
    if (fontSizePt > MIN_FONT_SIZE_PT) fontSizePt -= FONT_SIZE_STEP_PT;
    else widthScale *= WIDTH_SCALE_STEP;
  }
  return compactFields.map((field) => ({ ...field, fontSizePt, widthScale }));
}
