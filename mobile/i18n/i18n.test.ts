import { VALIDATION_MESSAGES } from '@shanko/domain';
import { describe, expect, it } from 'vitest';

import { i18n } from '.';
import * as bn from './locales/bn';
import * as en from './locales/en';

const PLACEHOLDER = /{{.+?}}/g;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listKeys(messages) {
  return flattenMessages(messages)
    .map(([key]) => key)
    .sort();
}

// A singular form may spell its count out, so only plural forms must interpolate it.
function mapPlaceholders(messages) {
  const entries = flattenMessages(messages).filter(([key]) => !key.endsWith('_one'));
  return Object.fromEntries(entries.map(([key, text]) => [key, new Set(text.match(PLACEHOLDER))]));
}

describe('locales', () => {
  it('have the same keys', () => {
    expect(listKeys(bn)).toEqual(listKeys(en));
  });

  it('have the same placeholders in each message', () => {
    expect(mapPlaceholders(bn)).toEqual(mapPlaceholders(en));
  });

  it('translate every validation code', () => {
    const expectedCodes = Object.keys(VALIDATION_MESSAGES);
    expect(Object.keys(en.common.validation)).toEqual(expect.arrayContaining(expectedCodes));
  });
});

describe('interpolation', () => {
  it('uses Bangla and its digits by default', () => {
    expect(i18n.t('days', { count: 1200 })).toBe('১,২০০ দিন');
  });

  it('selects English plural forms', () => {
    const t = i18n.getFixedT('en');
    expect([t('days', { count: 1 }), t('days', { count: 0 })]).toEqual(['1 day', '0 days']);
  });

  it.each(['<b>A & "B"</b>', '$t(cancel)', '{{name}}', '$& $1', 'HH-0412'])(
    'leaves the text %s unchanged',
    (name) => {
      expect(i18n.t('callPerson', { name })).toBe(`কল করুন: ${name}`);
    },
  );
});
