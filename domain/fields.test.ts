import { describe, expect, test } from 'vitest';

import { getValueError } from '../test/support/schema-issues';
import {
  calendarDateSchema,
  describeIssue,
  idSchema,
  newPasswordSchema,
  optionalLongTextSchema,
  passwordCodeSchema,
  passwordSchema,
  requiredLongTextSchema,
  requiredShortTextSchema,
  timestampInputSchema,
} from './fields';

describe('text', () => {
  test('is stored trimmed and in NFC', () => {
    expect(requiredShortTextSchema.parse(' মি\u09DFা ')).toBe('মি\u09AF\u09BCা');
  });

  test('white space does not fill a required field', () => {
    expect(getValueError(requiredShortTextSchema, ' \n ')).toBe('required');
  });

  test.each(['', '  ', null, undefined])('optional text %j becomes null', (text) => {
    expect(optionalLongTextSchema.parse(text)).toBeNull();
  });

  test.each(['a\0b', 'a\uD83Eb'])('%j is rejected because PostgreSQL cannot store it', (text) => {
    expect(getValueError(requiredLongTextSchema, text)).toBe('invalid_text');
  });

  test.each([
    { schema: requiredShortTextSchema, limit: 200, code: 'short_text_length' },
    { schema: requiredLongTextSchema, limit: 2000, code: 'long_text_length' },
  ])('the limit of $limit counts code points', ({ schema, limit, code }) => {
    expect(getValueError(schema, '🤒'.repeat(limit))).toBeUndefined();
    expect(getValueError(schema, '🤒'.repeat(limit + 1))).toBe(code);
  });
});

test.each([
  [0, false],
  [1, true],
  [64, true],
  [65, false],
])('an id of %i characters is valid: %s', (length, expected) => {
  expect(idSchema.safeParse('x'.repeat(length)).success).toBe(expected);
});

test.each([
  ['R%201', false],
  ['50%', true],
])('the id %s is valid: %s', (id, expected) => {
  expect(idSchema.safeParse(id).success).toBe(expected);
});

describe('passwords', () => {
  test('spaces are kept', () => {
    expect(passwordSchema.parse(' two words ')).toBe(' two words ');
  });

  test('Bangla and ASCII digits are the same', () => {
    expect(passwordSchema.parse('নদী১২৩')).toBe('নদী123');
  });

  test('a new one needs 8 characters', () => {
    expect(getValueError(newPasswordSchema, 'x'.repeat(7))).toBe('password_length');
    expect(getValueError(newPasswordSchema, 'x'.repeat(8))).toBeUndefined();
  });

  test.each(['১২৩৪৫৬', ' 123 456 ', '123-456'])('code %j is read as 123456', (code) => {
    expect(passwordCodeSchema.parse(code)).toBe('123456');
  });

  test.each(['12345', '1234567', '12345x'])('code %j is rejected', (code) => {
    expect(getValueError(passwordCodeSchema, code)).toBe('code_format');
  });
});

describe('dates and times', () => {
  test.each(['2027-02-29', '01/03/2027', '0000-01-01', '2027-03-01T00:00:00Z'])(
    '%s is not a calendar date',
    (date) => {
      expect(getValueError(calendarDateSchema, date)).toBe('invalid_date');
    },
  );

  test.each(['2027-01-10T09:00:00+06:00', '2027-01-10T03:00:00.000123Z'])(
    '%s becomes UTC with milliseconds',
    (timestamp) => {
      expect(timestampInputSchema.parse(timestamp)).toBe('2027-01-10T03:00:00.000Z');
    },
  );

  test.each(['2027-01-10T09:00:00', '0000-01-01T00:00:00Z', 'yesterday'])(
    '%s is not a timestamp',
    (timestamp) => {
      expect(getValueError(timestampInputSchema, timestamp)).toBe('invalid_timestamp');
    },
  );
});

describe('describeIssue', () => {
  test('gives the path and the meaning of a validation code', () => {
    expect(describeIssue({ path: ['medicines', 0, 'days'], message: 'days_range' })).toBe(
      'medicines.0.days: must be an integer from 1 to 90',
    );
  });

  test('keeps any other message', () => {
    expect(describeIssue({ path: [], message: 'Invalid input' })).toBe('Invalid input');
  });
});
