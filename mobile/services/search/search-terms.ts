import { foldForSearch, getReferralNumber } from '@shanko/domain';

// Includes the visarga, because মোঃ, মো: and মো. are one abbreviation.
const SEPARATORS = /[\s!-/:-@[-`{-~\u0964\u0983\u2010-\u2015\u2018-\u201D]+/;

export function splitIntoWords(text: string): string[] {
  return foldForSearch(text).split(SEPARATORS).filter(Boolean);
}

/** `P-1024`, `p 1024` and `P১০২৪` all become `p1024`. */
export function foldId(id: string): string {
  return splitIntoWords(id).join('');
}

/** The whole id, and its final number with and without leading zeros: `hh0412`, `0412`, `412`. */
export function listIdTerms(id: string): string[] {
  const finalNumber = /\d+$/.exec(foldForSearch(id))?.[0] ?? '';
  return [...new Set([foldId(id), finalNumber, finalNumber.replace(/^0+/, '')])].filter(Boolean);
}

/** The whole referral number and its last group: `7k4m92qd`, `92qd`. */
export function listReferralTerms(referralId: string): string[] {
  const groups = splitIntoWords(getReferralNumber(referralId));
  return [groups.join(''), ...groups.slice(-1)];
}
