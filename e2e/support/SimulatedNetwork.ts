import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { API_URL } from './environment';

/** The error code in the console message of a request that failed because the install is offline. */
export const OFFLINE_ERROR_CODE = 'ERR_INTERNET_DISCONNECTED';

const OFFLINE_KEY = 'e2e:isOffline';
const API_ROUTE_PATTERN = `${API_URL}/**`;

function abortRequest(route: Route): Promise<void> {
  return route.abort('internetdisconnected');
}

/**
 * Disconnects a page from the API only. Playwright's offline mode would also block the bundle and
 * the fonts, which a phone has on its own storage.
 */
export class SimulatedNetwork {
  private isOnline = true;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(private readonly page: Page) {}

  async installHooks(): Promise<void> {
    await this.page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', {
        configurable: true,
        get: () => sessionStorage.getItem(key) !== 'true',
      });
    }, OFFLINE_KEY);
    await this.page.routeWebSocket(API_ROUTE_PATTERN.replace('http', 'ws'), async (socket) => {
      if (!this.isOnline) return socket.close();
      socket.connectToServer();
      this.sockets.push(socket);
    });
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.isOnline = isOnline;
    if (isOnline) {
      await this.page.unroute(API_ROUTE_PATTERN, abortRequest);
    } else {
      await this.page.route(API_ROUTE_PATTERN, abortRequest);
      await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
    }
    await this.page.evaluate(
      ({ key, isOffline }) => {
        sessionStorage.setItem(key, String(isOffline));
        window.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
      },
      { key: OFFLINE_KEY, isOffline: !isOnline },
    );
  }
}
