import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express, { type Request, type Response } from 'express';
import { onTestFinished } from 'vitest';

import { createLlmPlanner } from '../../src/llm/llm-planner.js';

export type Reply = (response: Response) => void;

interface Call {
  request: Request;
  response: Response;
}

export const VALID_STEPS = [
  { title: 'Draft the outline', dayOffset: 14 },
  { title: 'Submit the story', dayOffset: 89 },
];

export function createCompletionReply(message: object, finishReason = 'stop'): Reply {
  const choice = {
    index: 0,
    finish_reason: finishReason,
    message: { role: 'assistant', ...message },
  };
  return (response) => response.json({ object: 'chat.completion', choices: [choice] });
}

export function createErrorReply(status: number, error: object = { message: 'Failed' }): Reply {
  return (response) => response.status(status).json({ error });
}

export const sendValidPlan = createCompletionReply({
  content: JSON.stringify({ steps: VALID_STEPS }),
});

export const stallBeforeHeaders: Reply = () => undefined;

export const stallInBody: Reply = (response) => response.type('json').write('{"choices":');

/** Serves an OpenAI-compatible endpoint on loopback. `planner` is the real client for it. */
export async function startMockLlm(reply = sendValidPlan) {
  const requests: Request[] = [];
  const events = new EventEmitter();
  const firstCall = once(events, 'call').then(([call]): Call => call);
  const app = express().post('/v1/chat/completions', express.json(), (request, response) => {
    requests.push(request);
    reply(response);
    events.emit('call', { request, response });
  });
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
  return {
    baseUrl,
    requests,
    firstCall,
    planner: createLlmPlanner({ LLM_BASE_URL: baseUrl, LLM_MODEL: 'test-model' }),
  };
}
