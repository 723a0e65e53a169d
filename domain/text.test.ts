import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import {
  countCodePoints,
  foldForSearch,
  normalizeText,
  toAsciiDigits,
  toBanglaDigits,
} from './text';

describe('digits', () => {
  test('toAsciiDigits converts every Bangla digit and nothing else', () => {
    expect(toAsciiDigits('০১২৩৪৫৬৭৮৯ দিন 7')).toBe('0123456789 দিন 7');
  });

  test('toBanglaDigits converts every ASCII digit and nothing else', () => {
    expect(toBanglaDigits('৳1,234,567,890.50')).toBe('৳১,২৩৪,৫৬৭,৮৯০.৫০');
  });

  test('ASCII text survives a round trip through Bangla digits', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        expect(toAsciiDigits(toBanglaDigits(text))).toBe(text);
      }),
    );
  });
});

describe('normalizeText', () => {
  test('composes a vowel sign that was typed in two parts', () => {
    expect(normalizeText('ম\u09C7\u09BEঃ')).toBe('ম\u09CBঃ');
  });

  test('trims only the ends', () => {
    expect(normalizeText(' জ্বর\nকাশি\u00A0')).toBe('জ্বর\nকাশি');
  });

  test('keeps a joiner, which changes how a conjunct is drawn', () => {
    expect(normalizeText('র\u200D্যাশ')).toBe('র\u200D্যাশ');
  });
});

test('countCodePoints counts a surrogate pair once', () => {
  expect(countCodePoints('জ্বর🤒')).toBe(5);
});

describe('foldForSearch', () => {
  test.each([
    ['U+09DF and U+09AF U+09BC', 'মি\u09DFা', 'মি\u09AF\u09BCা'],
    ['a name with and without ZWJ', 'র\u200D্যাচেল', 'র্যাচেল'],
    ['a name with and without ZWNJ', 'আহ্\u200Cমেদ', 'আহ্মেদ'],
    ['both encodings of khanda ta', 'সত্যজি\u09A4\u09CD\u200D', 'সত্যজি\u09CE'],
    ['a whole vowel sign and its parts around a joiner', 'ম\u09CB', 'ম\u09C7\u200C\u09BE'],
    ['Bangla and ASCII digits', '১২৩৪', '1234'],
    ['upper and lower case', 'P-1024', 'p-1024'],
    ['any amount of white space', ' রহিমা \u00A0 খাতুন ', 'রহিমা খাতুন'],
  ])('equates %s', (_description, first, second) => {
    expect(foldForSearch(first)).toBe(foldForSearch(second));
  });

  test('distinguishes names that differ by a vowel sign', () => {
    expect(foldForSearch('রহিমা')).not.toBe(foldForSearch('রহিম'));
  });

  test('is idempotent', () => {
    const unit = fc.constantFrom(...'তযম১P \u09BC\u09BE\u09C7\u09CD\u09DF\u200C\u200D');
    fc.assert(
      fc.property(fc.string({ unit }).map(foldForSearch), (foldedText) => {
        expect(foldForSearch(foldedText)).toBe(foldedText);
      }),
    );
  });
});
