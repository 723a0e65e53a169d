import { describe, expect, it } from 'vitest';

import { parseTable } from './parse-table';

const COLUMNS = { required: ['id', 'clinicId'], optional: ['email'] };

describe('parseTable', () => {
  it.each([
    ['a clean file', 'id,clinicId\nm1,c1\n'],
    ['CRLF', 'id,clinicId\r\nm1,c1\r\n'],
    ['CR', 'id,clinicId\rm1,c1\r'],
    ['semicolons', 'id;clinicId\nm1;c1'],
    ['tabs', 'id\tclinicId\nm1\tc1'],
    ['quoted cells', '"id","clinicId"\n"m1","c1"'],
    ['header case and spaces', ' ID , Clinic ID\nm1,c1'],
    ['a snake_case header in another order', 'clinic_id,id\nc1,m1'],
    ['padded cells', 'id,clinicId\n m1\u00A0, c1 '],
    ['blank rows', '\nid,clinicId\n,\n\nm1,c1\n , \n'],
    ['a title row with another delimiter', 'Volunteers, Trishal, 2027\n\nid;clinicId\nm1;c1'],
    ['empty columns on both sides', ',id,clinicId,,\n,m1,c1,,'],
    ['a repeated header', 'id,clinicId\nm1,c1\nid,clinicId'],
  ])('reads %s', (_description, text) => {
    const { rows, problems } = parseTable(text, COLUMNS);

    expect(rows.map((row) => row.cells)).toEqual([{ id: 'm1', clinicId: 'c1' }]);
    expect(problems).toEqual([]);
  });

  it('counts title rows, blank rows and line breaks in cells as lines', () => {
    const { rows } = parseTable('Title\nid,clinicId\n\n"m\n1",c1\nm2,c2', COLUMNS);

    expect(rows.map((row) => row.line)).toEqual([4, 6]);
  });

  it('lists unknown columns', () => {
    expect(parseTable('id,clinicId,Notes\nm1,c1,x', COLUMNS).ignoredColumns).toEqual(['Notes']);
  });

  it.each([
    ['more cells than the header', 'id,clinicId\nm1,c1\nm2,Ward 3,c1'],
    ['a space before a quoted cell', 'id,clinicId\nm1,c1\nm2, "c1"'],
    ['an unbalanced quotation mark', 'id,clinicId\nm1,c1\nm2,"c1\nm3,c1'],
  ])('reports a row that has %s', (expected, text) => {
    expect(parseTable(text, COLUMNS).problems).toEqual([
      { line: 3, message: expect.stringContaining(expected) },
    ]);
  });

  it.each([
    ['', 'line 1: expected a header with the columns id, clinicId'],
    ['m1,c1', 'line 1: expected a header with the columns id, clinicId'],
    ['Title\nid,clinic\nm1,c1', 'line 2, column clinicId: is missing from the header'],
    ['id,clinicId,ID\nm1,c1,m2', 'line 1, column id: appears more than once'],
    ['id,clinicId\n', 'line 1: no rows follow the header'],
  ])('refuses %j', (text, expected) => {
    expect(() => parseTable(text, COLUMNS)).toThrow(expected);
  });
});
