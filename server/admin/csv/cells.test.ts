import { describe, expect, it } from 'vitest';

import {
  amountCellSchema,
  booleanCellSchema,
  emailCellSchema,
  idCellSchema,
  nameCellSchema,
  nameListCellSchema,
  phoneCellSchema,
} from './cells';

describe('phoneCellSchema', () => {
  it.each([
    '01300000000',
    '1300000000',
    '8801300000000',
    '+880 1300-000000',
    '০১৩০০০০০০০০',
    "'01300000000",
    '="01300000000"',
  ])('reads %s', (cell) => {
    expect(phoneCellSchema.parse(cell)).toBe('+8801300000000');
  });

  it.each(['8.8E+12', '8,8013E+12', '1.3e+09'])('says how to correct %s', (cell) => {
    expect(() => phoneCellSchema.parse(cell)).toThrow(/scientific notation.*column as Text/);
  });

  it.each([
    '0130000',
    'none',
    '01300000000, 01300000001',
    '01300000000/01300000001',
    '1300000000.0',
  ])('refuses %s', (cell) => {
    expect(() => phoneCellSchema.parse(cell)).toThrow('not one valid phone number');
  });
});

describe('idCellSchema', () => {
  it('converts Bangla digits', () => {
    expect(idCellSchema.parse('CC-১০০১')).toBe('CC-1001');
  });

  it('removes the invisible characters of pasted text', () => {
    expect(idCellSchema.parse('\u200ECC-1001\u200B')).toBe('CC-1001');
  });

  it('refuses scientific notation', () => {
    expect(() => idCellSchema.parse('1.00234E+11')).toThrow('scientific notation');
  });
});

describe('emailCellSchema', () => {
  it.each([
    ['Rina@Example.ORG', 'rina@example.org'],
    ['', null],
  ])('reads %j', (cell, expected) => {
    expect(emailCellSchema.parse(cell)).toBe(expected);
  });

  it('refuses two addresses', () => {
    expect(() => emailCellSchema.parse('a@example.org, b@example.org')).toThrow('not one e-mail');
  });
});

describe('nameCellSchema', () => {
  it('joins a wrapped name', () => {
    expect(nameCellSchema.parse('সালমা \nখাতুন')).toBe('সালমা খাতুন');
  });

  it.each([
    ['????? ?????', 'another encoding'],
    ['#REF!', 'error value of a formula'],
  ])('refuses %s', (cell, expected) => {
    expect(() => nameCellSchema.parse(cell)).toThrow(expected);
  });
});

describe('nameListCellSchema', () => {
  it.each([
    ['চরপাড়া | Unail|', ['চরপাড়া'.normalize(), 'Unail']],
    ['', []],
  ])('splits %j', (cell, expected) => {
    expect(nameListCellSchema.parse(cell)).toEqual(expected);
  });
});

describe('booleanCellSchema', () => {
  it.each([
    ['TRUE', true],
    ['হ্যাঁ', true],
    ['১', true],
    ['No', false],
    ['না', false],
  ])('reads %s', (cell, expected) => {
    expect(booleanCellSchema.parse(cell)).toBe(expected);
  });

  it.each(['', 'on leave'])('refuses %j', (cell) => {
    expect(() => booleanCellSchema.parse(cell)).toThrow('neither yes nor no');
  });
});

describe('amountCellSchema', () => {
  it.each([
    ['62.50', 62.5],
    ['62,50', 62.5],
    ['৳ ১০০', 100],
    ['Tk. 100/-', 100],
    ['1,250', 1250],
    ['1,00,000.50', 100_000.5],
  ])('reads %s', (cell, expected) => {
    expect(amountCellSchema.parse(cell)).toBe(expected);
  });

  it.each(['1.250', '-50', '$50', '1e3', '50%', ''])('refuses %j', (cell) => {
    expect(() => amountCellSchema.parse(cell)).toThrow('Write it like 1250');
  });
});
