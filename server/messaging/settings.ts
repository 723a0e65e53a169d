import { z } from 'zod';

import { createKannelSmsSender, type KannelSettings } from './kannel-sms-sender';
import type { Senders } from './senders';
import { createSmtpMailer, type SmtpSettings } from './smtp-mailer';

/** A channel is undefined when its URL is not set. */
export interface MessagingSettings {
  smtp?: SmtpSettings;
  kannel?: KannelSettings;
}

const variablesSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an e-mail address').optional(),
  SMS_GATEWAY_URL: z
    .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL', abort: true })
    // fetch would reject it with an error that quotes the whole URL.
    .refine((url) => !new URL(url).username && !new URL(url).password, 'must not hold credentials')
    .optional(),
  SMS_GATEWAY_USERNAME: z.string().optional(),
  SMS_GATEWAY_PASSWORD: z.string().optional(),
  SMS_FROM: z.string().optional(),
});

type VariableName = keyof typeof variablesSchema.shape;

/** Parses environment variables, from which blank ones have been removed. */
export const messagingSettingsSchema = variablesSchema.transform((variables, context) => {
  function requireVariable(name: VariableName, urlName: VariableName): string {
    const value = variables[name];
    if (value) return value;
    context.addIssue({ code: 'custom', path: [name], message: `is required with ${urlName}` });
    return z.NEVER;
  }

  const settings: MessagingSettings = {};
  if (variables.SMTP_URL) {
    settings.smtp = { url: variables.SMTP_URL, from: requireVariable('MAIL_FROM', 'SMTP_URL') };
  }
  if (variables.SMS_GATEWAY_URL) {
    settings.kannel = {
      url: variables.SMS_GATEWAY_URL,
      username: requireVariable('SMS_GATEWAY_USERNAME', 'SMS_GATEWAY_URL'),
      password: requireVariable('SMS_GATEWAY_PASSWORD', 'SMS_GATEWAY_URL'),
      from: requireVariable('SMS_FROM', 'SMS_GATEWAY_URL'),
    };
  }
  return settings;
});

export function createSenders({ smtp, kannel }: MessagingSettings): Senders {
  return {
    mailer: smtp && createSmtpMailer(smtp),
    smsSender: kannel && createKannelSmsSender(kannel),
  };
}
