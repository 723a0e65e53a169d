import { createTransport } from 'nodemailer';

import type { Mailer } from './senders';

const SMTP_TIMEOUT_MS = 10_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export interface SmtpSettings {
  /** An `smtp://` or `smtps://` URL, as nodemailer reads it. */
  url: string;
  from: string;
}

/** Codes and credentials leave this machine only over TLS, unless the URL sets `requireTLS`. */
export function requireTlsByDefault(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  if (!LOOPBACK_HOSTNAMES.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

export function createSmtpMailer({ url, from }: SmtpSettings): Mailer {
  const transport = createTransport({
    url: requireTlsByDefault(url),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
