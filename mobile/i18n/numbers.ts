import { toAsciiDigits, toBanglaDigits } from '@shanko/domain';

import type { Language } from './languages';

// Matches a digit that is followed by 3, 5, 7... digits: 12,34,567.
const LAKH_GROUP_END = /\d(?=(\d\d)*\d{3}$)/g;

export function localizeDigits(text: string, language: Language): string {
  return language === 'bn' ? toBanglaDigits(text) : toAsciiDigits(text);
}

export function formatNumber(value: number, language: Language, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  const groupedText = text.replace(/\d+/, (integer) => integer.replace(LAKH_GROUP_END, '$&,'));
  return localizeDigits(groupedText, language);
}
