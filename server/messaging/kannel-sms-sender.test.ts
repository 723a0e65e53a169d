import { inspect } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startLoopbackServer } from '../../test/support/loopback-server';
import { createKannelSmsSender } from './kannel-sms-sender';

const message = { to: '+8801300000000', text: '123456\nসাঁকো কোড & code' };

async function startGateway({ status = 202, query = '' } = {}) {
  const requests = [];
  const server = await startLoopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://127.0.0.1');
    requests.push({ pathname, ...Object.fromEntries(searchParams) });
    response.writeHead(status).end(`Request: ${request.url}`);
  });
  onTestFinished(server.close);
  const sender = createKannelSmsSender({
    url: `${server.url}/cgi-bin/sendsms${query}`,
    username: 'shanko',
    password: 'secret&more+1',
    from: 'Shanko',
  });
  return { sender, requests };
}

describe('createKannelSmsSender', () => {
  it('calls sendsms with UTF-8 text to be sent as UCS-2', async () => {
    const { sender, requests } = await startGateway();

    await sender.sendSms(message);

    expect(requests).toEqual([
      {
        pathname: '/cgi-bin/sendsms',
        username: 'shanko',
        password: 'secret&more+1',
        from: 'Shanko',
        charset: 'UTF-8',
        coding: '2',
        ...message,
      },
    ]);
  });

  it('keeps the query parameters of the configured URL', async () => {
    const { sender, requests } = await startGateway({ query: '?smsc=teletalk' });

    await sender.sendSms(message);

    expect(requests).toMatchObject([{ smsc: 'teletalk' }]);
  });

  it('rejects with the status of a refusal', async () => {
    const { sender } = await startGateway({ status: 403 });

    await expect(sender.sendSms(message)).rejects.toThrow('HTTP status 403');
  });

  it('keeps the password and the text out of its error', async () => {
    const { sender } = await startGateway({ status: 500 });

    const error = await sender.sendSms(message).catch((reason) => reason);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toMatch(/secret|123456/);
  });
});
