import type { Senders } from '../server/messaging/senders';

/** Stand-ins that print each message instead of sending it. */
export const terminalSenders: Senders = {
  mailer: {
    async sendMail({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n${text}\n`);
    },
  },
  smsSender: {
    async sendSms({ to, text }) {
      console.log(`\nSMS to ${to}\n${text}\n`);
    },
  },
};
