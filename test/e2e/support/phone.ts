import type { Page, Request } from '@playwright/test';
import { TEST_PASSWORD } from '../../../dev/data/people';
import { readStackAddress } from '../../../dev/stack/stackAddress';
import { createCameraDriver } from './camera';

const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost', '[::1]'];

export type Phone = Awaited<ReturnType<typeof createPhone>>;

function leavesLoopback(url: string): boolean {
  const { hostname } = new URL(url);
  return hostname !== '' && !LOOPBACK_HOSTNAMES.includes(hostname);
}

/** Records uncaught errors and requests that leave loopback. Returns a function that lists them. */
function watchViolations(page: Page): () => string[] {
  const messages: string[] = [];
  const externalRequests: Request[] = [];
  page
    .context()
    .on('weberror', (event) => messages.push(`Uncaught ${event.error().stack || event.error()}`));
  page.context().on('request', (request) => {
    if (leavesLoopback(request.url())) externalRequests.push(request);
  });
  page.on('websocket', (socket) => {
    if (leavesLoopback(socket.url())) messages.push(`WebSocket to ${socket.url()}`);
  });
  return () => [
    ...messages,
    ...externalRequests
      // The browser reports a request that the page's own policy blocks, but never sends it.
      .filter((request) => request.failure()?.errorText !== 'csp')
      .map((request) => `Request to ${request.url()}`),
  ];
}

/** Connects a page that has not navigated yet to the test stack. */
export async function createPhone(page: Page) {
  const { ports } = readStackAddress();
  const context = page.context();
  const backendPorts = [ports.auth, ports.firestore, ports.functions];
  const isBackendUrl = (url: URL) => backendPorts.includes(Number(url.port));
  await context.addInitScript((stackPorts) => (window.devStackPorts = stackPorts), ports);

  async function waitForStart(): Promise<void> {
    await page.waitForFunction(
      () =>
        window.devControls &&
        window.devControls.store.state.getState().session.status !== 'loading',
    );
  }

  async function open(urlPath = '/'): Promise<void> {
    // A killed process gets no lifecycle event. An upload started on unload would also bypass routes.
    await page.evaluate(() =>
      addEventListener('visibilitychange', (event) => event.stopImmediatePropagation(), true),
    );
    await page.goto(urlPath);
    await waitForStart();
  }

  return {
    page,
    camera: createCameraDriver(page),
    listViolations: watchViolations(page),
    /** Starts the app. On a running app this is a process kill and a cold start. */
    open,
    /** Signs in through the store, without the form. Starts the app first if needed. */
    async signIn({ email }: { email: string }, password = TEST_PASSWORD): Promise<void> {
      if (page.url() === 'about:blank') await open();
      await page.evaluate(
        (credentials) => window.devControls!.store.signInWithPassword(credentials),
        { email, password },
      );
    },
    async waitUntilReadyOffline(): Promise<void> {
      await page.waitForFunction(
        () => window.devControls!.store.state.getState().scopeStatus.isReadyOffline,
      );
    },
    async waitUntilSynced(): Promise<void> {
      await page.waitForFunction(
        () => window.devControls!.store.state.getState().pendingActions.length === 0,
      );
    },
    /** Airplane mode. The page cannot load meanwhile; for a cold start, use `setBackendStatus`. */
    setOffline: (isOffline: boolean) => context.setOffline(isOffline),
    /** Affects new requests to the emulators, while the phone still reports a connection. */
    async setBackendStatus(status: 'reachable' | 'refusing' | 'unresponsive'): Promise<void> {
      await context.unroute(isBackendUrl);
      if (status === 'refusing')
        await context.route(isBackendUrl, (route) => route.abort('connectionrefused'));
      if (status === 'unresponsive') await context.route(isBackendUrl, () => {});
    },
    setAppVisible: (isVisible: boolean) =>
      page.evaluate((value) => window.devControls!.setAppVisible(value), isVisible),
    emitPushMessage: (type = 'assignmentsChanged') =>
      page.evaluate((message) => window.devControls!.pushService.emitMessage(message), { type }),
  };
}
