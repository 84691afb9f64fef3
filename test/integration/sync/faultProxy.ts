import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** Where the proxy cuts a connection. The server applies the request in the last two cases. */
type CutPoint = 'beforeRequest' | 'beforeReply' | 'midReply';

/** An HTTP proxy on `host` to `targetPort`. Each request consumes one item of `cuts`; null passes. */
export async function startFaultProxy(host: string, targetPort: number) {
  const proxy = { port: 0, isDown: false, cuts: [] as (CutPoint | null)[] };

  const server = createServer((request, response) => {
    const cutPoint = proxy.isDown ? 'beforeRequest' : proxy.cuts.shift();
    const cutConnection = () => void response.destroy();
    if (cutPoint === 'beforeRequest') return cutConnection();

    const { method, url: path, headers } = request;
    const upstream = request.pipe(sendRequest({ host, port: targetPort, method, path, headers }));
    once(upstream, 'response')
      .then(async ([reply]) => {
        const body = await buffer(reply);
        if (cutPoint === 'beforeReply') return cutConnection();
        response.writeHead(reply.statusCode, reply.headers);
        if (cutPoint === 'midReply')
          response.write(body.subarray(0, body.length / 2), cutConnection);
        else response.end(body);
      })
      .catch(cutConnection);
  });

  await once(server.listen(0, host), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  proxy.port = (server.address() as AddressInfo).port;
  return proxy;
}
