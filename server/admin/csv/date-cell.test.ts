import { describe, expect, it } from 'vitest';

import { dateCellSchema } from './date-cell';

describe('dateCellSchema', () => {
  it.each([
    '2026-07-15',
    '২০২৬-০৭-১৫',
    '2026/7/15',
    '2026-07-15 00:00:00',
    '15/07/2026',
    '7/15/2026',
    '15.07.2026',
    '15-Jul-2026',
    'July 15, 2026',
  ])('reads %s', (cell) => {
    expect(dateCellSchema.parse(cell)).toBe('2026-07-15');
  });

  it('reads a date whose day equals its month', () => {
    expect(dateCellSchema.parse('1/1/2027')).toBe('2027-01-01');
  });

  it('names both readings of an ambiguous date', () => {
    expect(() => dateCellSchema.parse('01/07/2026')).toThrow(
      'could mean 2026-07-01 or 2026-01-07. Write it as YYYY-MM-DD.',
    );
  });

  it.each(['15/07/26', '2026-02-30', '46218', 'July 2026'])('refuses %s', (cell) => {
    expect(() => dateCellSchema.parse(cell)).toThrow('Write it as YYYY-MM-DD.');
  });
});
