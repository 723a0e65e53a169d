const BANGLA_DIGITS = '০১২৩৪৫৬৭৮৯';
// Older keyboards type ৎ as ta + virama + zero width joiner, which NFC does not compose.
const LEGACY_KHANDA_TA = /\u09A4\u09CD\u200D/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\uFEFF]/g;

export function toAsciiDigits(text: string): string {
  return text.replace(/[০-৯]/g, (digit) => String(BANGLA_DIGITS.indexOf(digit)));
}

export function toBanglaDigits(text: string): string {
  return text.replace(/[0-9]/g, (digit) => BANGLA_DIGITS.charAt(Number(digit)));
}

export function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Maps every way of typing the same text to one string. Apply it to both query and value. */
export function foldForSearch(text: string): string {
  const visibleText = text.replace(LEGACY_KHANDA_TA, 'ৎ').replace(INVISIBLE_CHARACTERS, '');
  return toAsciiDigits(normalizeText(visibleText)).toLowerCase().replace(/\s+/g, ' ');
}
