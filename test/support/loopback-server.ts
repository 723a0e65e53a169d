import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface LoopbackServer {
  url: string;
  close(): void;
}

export async function startLoopbackServer(listener: RequestListener): Promise<LoopbackServer> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** A Wi-Fi captive portal. It answers every request under `/STATUS` with HTML and that status. */
export function startCaptivePortal(): Promise<LoopbackServer> {
  return startLoopbackServer((request, response) => {
    const status = Number(request.url?.split('/')[1]);
    response.writeHead(status, { 'Content-Type': 'text/html', Location: '/200/login' });
    response.end('<!doctype html><title>Wi-Fi</title><h1>Log in to continue</h1>');
  });
}
