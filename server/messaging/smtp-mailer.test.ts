import { describe, expect, it, vi } from 'vitest';

import { startSmtpServer } from '../../test/support/smtp-server';
import { createSmtpMailer, requireTlsByDefault } from './smtp-mailer';

const from = 'Shanko <shanko@example.org>';
const message = { to: 'rina@example.org', subject: 'সাঁকো কোড', text: 'স্বাস্থ্য 123456' };

describe('createSmtpMailer', () => {
  it('delivers Bangla text intact', async () => {
    const { url, messages } = await startSmtpServer();

    await createSmtpMailer({ url, from }).sendMail(message);

    expect(messages).toMatchObject([
      {
        from: { name: 'Shanko', address: 'shanko@example.org' },
        to: [{ address: 'rina@example.org' }],
        subject: 'সাঁকো কোড',
        text: expect.stringContaining('স্বাস্থ্য 123456'),
      },
    ]);
  });

  it('authenticates with the percent-encoded credentials of the URL', async () => {
    const onAuth = vi.fn((auth, _session, callback) => callback(null, { user: auth.username }));
    const server = await startSmtpServer({ onAuth });
    const url = server.url.replace('//', '//shanko:p%40ss%2Fword@');

    await createSmtpMailer({ url, from }).sendMail(message);

    expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'shanko', password: 'p@ss/word' });
  });

  it('rejects when the server refuses the recipient', async () => {
    const { url } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('No such mailbox')),
    });

    await expect(createSmtpMailer({ url, from }).sendMail(message)).rejects.toThrow('mailbox');
  });

  it('sends nothing when TLS is required and the server lacks it', async () => {
    const { url, messages } = await startSmtpServer();
    const mailer = createSmtpMailer({ url: `${url}?requireTLS=true`, from });

    await expect(mailer.sendMail(message)).rejects.toThrow('STARTTLS');
    expect(messages).toEqual([]);
  });
});

describe('requireTlsByDefault', () => {
  it.each([
    ['smtp://mail.example.org:587', 'smtp://mail.example.org:587?requireTLS=true'],
    ['smtp://mail.example.org?requireTLS=false', 'smtp://mail.example.org?requireTLS=false'],
    ['smtp://localhost:25', 'smtp://localhost:25'],
  ])('maps %s to %s', (url, expected) => {
    expect(requireTlsByDefault(url)).toBe(expected);
  });
});
