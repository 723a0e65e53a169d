import { describe, expect, it, vi } from 'vitest';

import { sendCode } from './send-code';

const phone = '+8801300000000';
const email = 'rina@example.org';
const delivery = {
  recipient: { phone, email },
  preferredChannel: 'mail',
  code: '042517',
  lifetimeMinutes: 10,
};

async function listRecipients(channels, overrides) {
  const send = vi.fn();
  const senders = {
    mailer: channels.includes('mail') ? { sendMail: send } : undefined,
    smsSender: channels.includes('sms') ? { sendSms: send } : undefined,
  };
  await sendCode(senders, { ...delivery, ...overrides });
  return send.mock.calls.map(([message]) => message.to);
}

describe('sendCode', () => {
  it.each([
    [['mail', 'sms'], 'mail', email],
    [['mail', 'sms'], 'sms', phone],
    [['mail'], 'sms', email],
    [['sms'], 'mail', phone],
  ])(
    'with %j configured and %s preferred, sends to %s',
    async (channels, preferredChannel, expected) => {
      expect(await listRecipients(channels, { preferredChannel })).toEqual([expected]);
    },
  );

  it('rejects when no configured channel reaches the provider', async () => {
    const recipient = { phone, email: null };

    await expect(listRecipients(['mail'], { recipient })).rejects.toThrow('no e-mail address');
  });

  it('names the cause of a network failure', async () => {
    const error = new Error('fetch failed', { cause: new Error('connect ECONNREFUSED') });
    const smsSender = { sendSms: () => Promise.reject(error) };

    await expect(sendCode({ smsSender }, delivery)).rejects.toThrow('failed: connect ECONNREFUSED');
  });
});
