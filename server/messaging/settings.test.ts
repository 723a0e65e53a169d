import { describeIssue } from '@shanko/domain';
import { describe, expect, it } from 'vitest';

import { createSenders, messagingSettingsSchema } from './settings';

const MAIL_VARIABLES = { SMTP_URL: 'smtp://localhost:25', MAIL_FROM: 'shanko@example.org' };
const SMS_VARIABLES = {
  SMS_GATEWAY_URL: 'http://localhost:13013/cgi-bin/sendsms',
  SMS_GATEWAY_USERNAME: 'shanko',
  SMS_GATEWAY_PASSWORD: 'secret',
  SMS_FROM: 'Shanko',
};

describe('messaging settings', () => {
  it.each([
    [[], {}],
    [['mailer'], MAIL_VARIABLES],
    [['smsSender'], SMS_VARIABLES],
  ])('creates the senders %j', (expected, variables) => {
    const senders = createSenders(messagingSettingsSchema.parse(variables));

    expect(Object.keys(senders).filter((name) => senders[name])).toEqual(expected);
  });

  it.each([
    ['MAIL_FROM: is required with SMTP_URL', { SMTP_URL: 'smtp://localhost' }],
    ['SMTP_URL: must be an smtp:// or smtps:// URL', { ...MAIL_VARIABLES, SMTP_URL: 'mail:25' }],
    ['SMS_FROM: is required with SMS_GATEWAY_URL', { ...SMS_VARIABLES, SMS_FROM: undefined }],
    [
      'SMS_GATEWAY_URL: must not hold credentials',
      { ...SMS_VARIABLES, SMS_GATEWAY_URL: 'http://shanko:secret@localhost/sendsms' },
    ],
  ])('reports %s', (expected, variables) => {
    const { error } = messagingSettingsSchema.safeParse(variables);

    expect(error.issues.map(describeIssue)).toEqual([expected]);
  });
});
