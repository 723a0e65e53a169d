import type { BrowserContext, WebSocketRoute } from '@playwright/test';
import { API_PREFIX } from '@shanko/domain';

const API_PATH_PREFIXES = [API_PREFIX, '/health', '/socket.io'];

export interface NetworkControl {
  /** Airplane mode: the app knows that it is offline. The page cannot be reloaded. */
  goOffline(): Promise<void>;
  /** The device is connected but the server is unreachable. The page can be reloaded. */
  blockApi(): Promise<void>;
  /** Ends either state. */
  goOnline(): Promise<void>;
}

function isApiUrl({ pathname }: URL): boolean {
  return API_PATH_PREFIXES.some((prefix) => pathname.startsWith(prefix));
}

/** Must be called before the app loads, or its WebSocket is not intercepted. */
export async function createNetworkControl(context: BrowserContext): Promise<NetworkControl> {
  let isApiReachable = true;
  const sockets: WebSocketRoute[] = [];

  await context.route(isApiUrl, (route) =>
    isApiReachable ? route.fallback() : route.abort('internetdisconnected'),
  );
  await context.routeWebSocket(isApiUrl, async (socket) => {
    if (isApiReachable) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });

  async function disconnectApi({ isOffline }: { isOffline: boolean }): Promise<void> {
    isApiReachable = false;
    await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    await context.setOffline(isOffline);
  }

  return {
    goOffline: () => disconnectApi({ isOffline: true }),
    blockApi: () => disconnectApi({ isOffline: false }),
    async goOnline() {
      isApiReachable = true;
      await context.setOffline(false);
    },
  };
}
