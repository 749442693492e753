import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished } from 'vitest';

export interface FredStandIn {
  url: string;
  apiKey: string;
  /** Values by date, as FRED writes them, by series. A series that is not here is empty. */
  series: Record<string, Record<string, string>>;
  /** Answers in place of the usual reply. */
  fault: ((response: ServerResponse, url: URL) => void) | null;
  requests: URLSearchParams[];
}

/** FRED's observations endpoint, on a loopback port, until the test ends. */
export async function startFredStandIn(): Promise<FredStandIn> {
  const fred: FredStandIn = { url: '', apiKey: 'k3y0'.repeat(8), series: {}, fault: null, requests: [] };
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', fred.url);
    const query = url.searchParams;
    fred.requests.push(query);
    const send = (status: number, body: object): void => {
      response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
    };
    if (fred.fault) return fred.fault(response, url);
    if (url.pathname !== '/fred/series/observations')
      return send(404, { error_code: 404, error_message: 'Not Found' });
    if (query.get('api_key') !== fred.apiKey)
      return send(400, { error_code: 400, error_message: 'Bad Request.' });
    if (query.get('file_type') !== 'json') return void response.end('<observations/>');
    const observations = Object.entries(fred.series[query.get('series_id') ?? ''] ?? {})
      .filter(([date]) => date >= (query.get('observation_start') ?? ''))
      .map(([date, value]) => ({ realtime_start: '2027-01-11', realtime_end: '2027-01-11', date, value }));
    send(200, { units: 'lin', count: observations.length, offset: 0, limit: 100_000, observations });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  fred.url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return fred;
}
