import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';

/** The ordinals, counted per path, of the POSTs whose responses are lost. */
const DROPPED_ORDINALS = [1, 3, 5];

/** Starts a proxy that lets the server commit a POST and then drops its response. */
export async function startLossyProxy(serverUrl: string) {
  const postCounts = new Map<string, number>();
  const droppedPaths: string[] = [];

  function shouldDropResponse({ method, url = '' }: http.IncomingMessage) {
    if (method !== 'POST') return false;
    const ordinal = (postCounts.get(url) ?? 0) + 1;
    postCounts.set(url, ordinal);
    return DROPPED_ORDINALS.includes(ordinal);
  }

  const proxy = http.createServer((request, response) => {
    const { method, headers, url = '' } = request;
    const upstream = http.request(serverUrl + url, { method, headers }, reply => {
      if (shouldDropResponse(request)) {
        droppedPaths.push(url);
        reply.resume();
        response.destroy();
        return;
      }
      // Chromium repeats a request by itself if a reused connection closes, which would hide the loss.
      response.writeHead(reply.statusCode!, { ...reply.headers, connection: 'close' });
      reply.pipe(response);
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  return { url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`, droppedPaths };
}
