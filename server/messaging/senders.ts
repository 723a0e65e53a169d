export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface SmsMessage {
  /** A phone number in E.164 form. */
  to: string;
  text: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept the message. */
  sendMail(message: MailMessage): Promise<void>;
}

export interface SmsSender {
  /** Rejects when the gateway does not accept the message. */
  sendSms(message: SmsMessage): Promise<void>;
}

/** A channel is undefined when it is not configured. */
export interface Senders {
  mailer?: Mailer;
  smsSender?: SmsSender;
}
