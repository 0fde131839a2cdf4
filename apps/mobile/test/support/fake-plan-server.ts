import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import type { PlanItem } from '@starwend/core';

import './native-fetch';

interface FakePlanServerOptions {
  /** `ok` answers as the real server does, `hang` never answers, and `refuse` answers 503. */
  mode: 'ok' | 'hang' | 'refuse';
  /** The body of a plan reply in `ok` mode. */
  planBody: string;
}

interface ReceivedRequest {
  path: string | undefined;
  contentType: string | undefined;
  body: unknown;
}

export const PLAN_ITEMS: PlanItem[] = [
  { title: 'Right hand, slowly', dueDate: '2025-02-01' },
  { title: 'Both hands together', dueDate: '2025-03-01' },
  { title: 'Play it from memory', dueDate: '2025-03-31' },
];

const ERROR_BODY = JSON.stringify({
  error: { code: 'database_unavailable', message: 'The database is unavailable' },
});

/** Starts an HTTP server on a free loopback port that records each POST request. */
export async function startFakePlanServer() {
  const options: FakePlanServerOptions = {
    mode: 'ok',
    planBody: JSON.stringify({ checkpoints: PLAN_ITEMS }),
  };
  const requests: ReceivedRequest[] = [];
  const events = new EventEmitter();
  const firstRequest = once(events, 'request');
  const firstAbort = once(events, 'abort');

  async function handlePost(request: IncomingMessage, response: ServerResponse) {
    requests.push({
      path: request.url,
      contentType: request.headers['content-type'],
      body: JSON.parse(await readText(request)),
    });

    if (options.mode === 'hang') response.on('close', () => events.emit('abort'));
    else if (options.mode === 'refuse') response.writeHead(503).end(ERROR_BODY);
    else if (request.url === '/v1/plan') response.writeHead(200).end(options.planBody);
    else response.writeHead(204).end();
    events.emit('request');
  }

  const server = createServer((request, response) => {
    if (request.method === 'POST') void handlePost(request, response);
    else response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url,
    setOptions(changes: Partial<FakePlanServerOptions>) {
      Object.assign(options, changes);
    },
    /** Makes a round trip first, so that a request that is already in transit is included. */
    async listRequests() {
      const { ok } = await fetch(url);
      if (!ok) throw new Error(`fetch does not reach the fake plan server at ${url}`);
      return requests;
    },
    waitForRequest: () => firstRequest,
    /** Resolves when the app closes a request in `hang` mode. */
    waitForAbort: () => firstAbort,
    stop() {
      server.close().closeAllConnections();
    },
  };
}
