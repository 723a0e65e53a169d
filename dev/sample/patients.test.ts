import { expect, test } from 'vitest';

import { generatePatients } from './patients';
import { createRandom } from './random';
import { createSampleStaff } from './staff';

const patients = generatePatients(createRandom(1), createSampleStaff(), 400);

test.each([
  ['মোঃ', 'male'],
  ['মোছাঃ', 'female'],
])('names with %s belong to %s patients', (prefix, expectedSex) => {
  const sexes = patients.filter(({ name }) => name.startsWith(prefix)).map(({ sex }) => sex);
  expect(new Set(sexes)).toEqual(new Set([expectedSex]));
});

test('most names are distinct', () => {
  expect(new Set(patients.map(({ name }) => name)).size).toBeGreaterThan(patients.length * 0.75);
});

test('some patients have no phone and the rest have a number in the fictional block', () => {
  const prefixes = patients.map(({ phone }) => phone && phone.slice(0, -3));
  expect(new Set(prefixes)).toEqual(new Set([null, '+8801300000']));
});

test('the members of a household live in one village', () => {
  const villages = new Map(patients.map(({ householdId, village }) => [householdId, village]));
  expect(villages.size).toBeLessThan(patients.length);
  expect(
    patients.filter(({ householdId, village }) => villages.get(householdId) !== village),
  ).toEqual([]);
});
