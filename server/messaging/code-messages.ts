import { toBanglaDigits } from '@shanko/domain';

import type { MailMessage, SmsMessage } from './senders';

export function composeCodeMail(to: string, code: string, lifetimeMinutes: number): MailMessage {
  const banglaMinutes = toBanglaDigits(String(lifetimeMinutes));
  return {
    to,
    subject: 'সাঁকো পাসওয়ার্ড কোড / Shanko password code',
    text: [
      `সাঁকোতে পাসওয়ার্ড সেট করার কোড: ${code}`,
      `কোডটি ${banglaMinutes} মিনিট কাজ করবে। এটি কাউকে দেবেন না।`,
      'আপনি কোড না চেয়ে থাকলে কিছু করতে হবে না।',
      '',
      `Your code to set a Shanko password: ${code}`,
      `It works for ${lifetimeMinutes} minutes. Do not share it.`,
      'If you did not ask for a code, you do not need to do anything.',
    ].join('\n'),
  };
}

/** Fits one UCS-2 segment (70 characters): Kannel truncates longer text by default. */
export function composeCodeSms(to: string, code: string): SmsMessage {
  return { to, text: `${code}\nসাঁকো কোড। কাউকে দেবেন না।\nShanko code. Do not share it.` };
}
