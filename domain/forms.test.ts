import { describe, expect, test } from 'vitest';

import { ESCALATION_FIELDS, SERVICE_FIELDS } from '../test/support/record-factories';
import { getFieldErrors } from '../test/support/schema-issues';
import { createServiceFormSchema, escalationFormSchema, reasonFormSchema } from './forms';

describe('the service form', () => {
  const schema = createServiceFormSchema('2027-01-31');
  const validForm = { ...SERVICE_FIELDS, ageYears: '26', medicines: [] };

  function buildFormWithMedicine(fields: object) {
    return { ...validForm, medicines: [{ name: 'Zinc', dose: '1+0+0', days: '5', ...fields }] };
  }

  test.each([
    ['৫', 5],
    ['1০', 10],
    ['1', 1],
    [' ৯০ ', 90],
  ])('reads days %j as %i', (days, expected) => {
    expect(schema.parse(buildFormWithMedicine({ days })).medicines[0]?.days).toBe(expected);
  });

  test.each(['১২০', '0', '91', '', '-5', '2.5', '1e1', '5 days'])('rejects days %j', (days) => {
    expect(getFieldErrors(schema, buildFormWithMedicine({ days }))).toEqual({
      'medicines.0.days': 'days_range',
    });
  });

  test('drops a blank medicine row', () => {
    const form = buildFormWithMedicine({ name: ' ', dose: '', days: '' });
    expect(schema.parse(form).medicines).toEqual([]);
  });

  test('reports a partly filled row at its index after a blank row', () => {
    const medicines = [
      { name: '', dose: '', days: '' },
      { name: 'Zinc', dose: '', days: '5' },
    ];
    expect(getFieldErrors(schema, { ...validForm, medicines })).toEqual({
      'medicines.1.dose': 'required',
    });
  });

  test('stores a dose with ASCII digits', () => {
    expect(schema.parse(buildFormWithMedicine({ dose: '১+০+১' })).medicines[0]?.dose).toBe('1+0+1');
  });

  test.each([
    ['০', 0],
    ['১২০', 120],
  ])('reads age %j as %i', (ageYears, expected) => {
    expect(schema.parse({ ...validForm, ageYears }).ageYears).toBe(expected);
  });

  test.each(['121', '-1', '', '1.5'])('rejects age %j', (ageYears) => {
    expect(getFieldErrors(schema, { ...validForm, ageYears })).toEqual({ ageYears: 'age_range' });
  });

  test.each(['2027-02-01', null])('accepts follow-up date %s', (followUpDate) => {
    expect(schema.parse({ ...validForm, followUpDate }).followUpDate).toBe(followUpDate);
  });

  test.each(['2027-01-31', '2027-01-30'])('rejects follow-up date %s', (followUpDate) => {
    expect(getFieldErrors(schema, { ...validForm, followUpDate })).toEqual({
      followUpDate: 'follow_up_too_early',
    });
  });

  test('reports every invalid field at once', () => {
    const form = {
      ...buildFormWithMedicine({ name: '', days: '' }),
      complaint: '',
      diagnosisText: '',
      treatment: '',
      followUpDate: '2027-01-01',
    };
    expect(getFieldErrors(schema, form)).toEqual({
      complaint: 'required',
      diagnosisText: 'required',
      treatment: 'required',
      'medicines.0.name': 'required',
      'medicines.0.days': 'days_range',
      followUpDate: 'follow_up_too_early',
    });
  });
});

describe('the reason form', () => {
  test.each([
    ['5 code points', 'ক'.repeat(5)],
    ['300 code points', 'ক'.repeat(300)],
    ['300 code points in 600 UTF-16 units', '🤒'.repeat(300)],
  ])('accepts %s', (_description, reason) => {
    expect(reasonFormSchema.parse({ reason })).toEqual({ reason });
  });

  test.each([
    ['an empty reason', ''],
    ['4 code points padded with spaces', '  জ্বর  '],
    ['3 code points in 6 UTF-16 units', '🤒'.repeat(3)],
    ['301 code points', 'ক'.repeat(301)],
  ])('rejects %s', (_description, reason) => {
    expect(getFieldErrors(reasonFormSchema, { reason })).toEqual({ reason: 'reason_length' });
  });
});

describe('the escalation form', () => {
  test.each(['reason', 'provisionalDiagnosis'])('requires %s', (field) => {
    const form = { ...ESCALATION_FIELDS, [field]: ' ' };
    expect(getFieldErrors(escalationFormSchema, form)).toEqual({ [field]: 'required' });
  });

  test('stores a blank pre-transfer treatment as null', () => {
    const form = { ...ESCALATION_FIELDS, pretransferTreatment: '' };
    expect(escalationFormSchema.parse(form).pretransferTreatment).toBeNull();
  });
});
