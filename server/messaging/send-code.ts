import type { Provider } from '@shanko/domain';

import { composeCodeMail, composeCodeSms } from './code-messages';
import type { Senders } from './senders';

export interface CodeDelivery {
  recipient: Pick<Provider, 'phone' | 'email'>;
  preferredChannel: 'mail' | 'sms';
  code: string;
  lifetimeMinutes: number;
}

function sendThroughChannel({ mailer, smsSender }: Senders, delivery: CodeDelivery): Promise<void> {
  const { recipient, preferredChannel, code, lifetimeMinutes } = delivery;
  if (mailer && recipient.email && (preferredChannel === 'mail' || !smsSender)) {
    return mailer.sendMail(composeCodeMail(recipient.email, code, lifetimeMinutes));
  }
  if (smsSender) return smsSender.sendSms(composeCodeSms(recipient.phone, code));
  throw new Error('The provider has no e-mail address and no SMS gateway is configured');
}

function describeFailure(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${describeFailure(error.cause)}` : error.message;
}

/** Uses the other channel when the preferred one is not configured. Its error is safe to log. */
export async function sendCode(senders: Senders, delivery: CodeDelivery): Promise<void> {
  try {
    await sendThroughChannel(senders, delivery);
  } catch (error) {
    // A mail server's refusal may quote the message.
    throw new Error(describeFailure(error).replaceAll(delivery.code, '[code]'));
  }
}
