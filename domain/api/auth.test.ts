import { expect, test } from 'vitest';

import { getFieldErrors } from '../../test/support/schema-issues';
import { passwordRequestSchema, signInRequestSchema } from './auth';

test('sign-in requires both fields', () => {
  expect(getFieldErrors(signInRequestSchema, { identifier: ' ', password: '' })).toEqual({
    identifier: 'required',
    password: 'required',
  });
});

test('the minimum length applies to a new password, not at sign-in', () => {
  const request = { identifier: '01300000000', code: '123456', password: 'x' };
  expect(getFieldErrors(passwordRequestSchema, request)).toEqual({ password: 'password_length' });
  expect(getFieldErrors(signInRequestSchema, request)).toEqual({});
});
