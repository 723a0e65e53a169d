import { foldForSearch } from '@shanko/domain';
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns the E.164 form, or null for an invalid number. The default country is Bangladesh. */
export function normalizePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(foldForSearch(text), 'BD');
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

export function normalizeEmail(text: string): string {
  return foldForSearch(text);
}

/** Maps every usual form of a phone number or e-mail address to the form that is stored. */
export function normalizeIdentifier(identifier: string): string {
  if (identifier.includes('@')) return normalizeEmail(identifier);
  return normalizePhone(identifier) ?? identifier;
}
