import type { SmsSender } from './senders';

const GATEWAY_TIMEOUT_MS = 10_000;
// Kannel's default is the GSM 7-bit alphabet, which has no Bangla letters.
const UCS2_CODING = '2';

export interface KannelSettings {
  /** The `sendsms` URL. Its own query parameters, such as `smsc`, are kept. */
  url: string;
  username: string;
  password: string;
  from: string;
}

export function createKannelSmsSender(settings: KannelSettings): SmsSender {
  const { url, ...accountParameters } = settings;
  return {
    async sendSms({ to, text }) {
      const requestUrl = new URL(url);
      const parameters = { ...accountParameters, to, text, charset: 'UTF-8', coding: UCS2_CODING };
      for (const [name, value] of Object.entries(parameters)) {
        requestUrl.searchParams.set(name, value);
      }
      const response = await fetch(requestUrl, {
        redirect: 'error',
        signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
      });
      // An error page may echo the URL, which holds the password and the text: discard the body.
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`The SMS gateway responded with HTTP status ${response.status}`);
      }
    },
  };
}
