import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createNetworkSwitch } from './networkSwitch';

/** Starts a server whose responses never end, like Firestore's listen channel. */
async function startStreamingServer() {
  const handleRequest = vi.fn((_request, response) => response.write('chunk'));
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${server.address().port}`, handleRequest };
}

test('a cut ends open responses and sends no request until the network is restored', async () => {
  const { url, handleRequest } = await startStreamingServer();
  const network = createNetworkSwitch(fetch, { subscribe: vi.fn() });
  const body = (await network.fetch(url)).text();

  network.setCut(true);
  await expect(body).rejects.toThrow();
  await expect(network.fetch(url)).rejects.toThrow(TypeError);
  expect(handleRequest).toHaveBeenCalledTimes(1);

  network.setCut(false);
  expect((await network.fetch(url)).status).toBe(200);
});

test("the caller's abort signal still applies", async () => {
  const { url } = await startStreamingServer();
  const network = createNetworkSwitch(fetch, { subscribe: vi.fn() });
  const signal = AbortSignal.abort(new Error('Aborted by the caller'));
  await expect(network.fetch(url, { signal })).rejects.toThrow('Aborted by the caller');
});

test('reports a connection only while the device has one and the network is not cut', () => {
  const subscribe = vi.fn();
  const network = createNetworkSwitch(fetch, { subscribe });
  const listener = vi.fn();
  network.networkStatus.subscribe(listener);
  const [setDeviceConnected] = subscribe.mock.lastCall;

  setDeviceConnected(true);
  network.setCut(true);
  setDeviceConnected(false);
  network.setCut(false);
  setDeviceConnected(true);

  expect(listener.mock.calls.flat()).toEqual([true, false, false, false, true]);
});
