import { once } from 'node:events';
import { createServer } from 'node:http';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { expect, onTestFinished, test } from 'vitest';
import { DEMO_FIREBASE_OPTIONS, LOOPBACK_HOST } from '../../dev/constants';
import { createCallFunction } from './callables';

/** Calls through the Functions SDK to a loopback server. Status 0 cuts the connection. */
async function callServer(status: number, body: unknown) {
  const server = createServer((request, response) => {
    if (status === 0) request.destroy();
    else response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const app = initializeApp(DEMO_FIREBASE_OPTIONS);
  onTestFinished(() => {
    server.close();
    return deleteApp(app);
  });
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, LOOPBACK_HOST, server.address().port);
  return createCallFunction(functions)('syncPasswordStatus', {});
}

test('a valid response is returned', async () => {
  expect(await callServer(200, { result: { hasPassword: true } })).toEqual({ hasPassword: true });
});

test.each([
  ['a cut connection', 0, '', 'offline'],
  ["a captive portal's page", 200, '<html>Wi-Fi</html>', 'unknown'],
  ['a response of the wrong shape', 200, { result: {} }, 'unknown'],
  ['a bare 401', 401, '', 'unknown'],
  ['a bare 403', 403, '', 'unknown'],
  ['a bare 429', 429, '', 'unknown'],
  ['a bare 500', 500, '', 'unknown'],
  ['a gateway timeout', 504, '', 'timeout'],
])('%s is not taken for a refusal', async (_name, status, body, code) => {
  await expect(callServer(status, body)).rejects.toMatchObject({ name: 'ServiceError', code });
});

test('a refusal carries the code and delay from its details', async () => {
  const details = { errorCode: 'code_locked', retryAfterSeconds: 900 };
  await expect(
    callServer(429, { error: { status: 'RESOURCE_EXHAUSTED', details } }),
  ).rejects.toMatchObject({
    code: 'code_locked',
    retryAfterSeconds: 900,
  });
});
