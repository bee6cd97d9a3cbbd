import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import type { ModelSettings } from '@ankpath/server/coach/modelClient';
import { writeReply, type ChatMessage } from './replies';

const MODEL_NAME = 'stand-in';
const JSON_HEADERS = { 'content-type': 'application/json' };

function sendCompletion(
  response: ServerResponse,
  content: string | null,
  finishReason: string = 'stop',
): void {
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: finishReason };
  const completion = { object: 'chat.completion', model: MODEL_NAME, choices: [choice] };
  response.writeHead(200, JSON_HEADERS).end(JSON.stringify(completion));
}

function sendError(response: ServerResponse, statusCode: number): void {
  const error = { message: `The stand-in replied with status ${statusCode}` };
  response.writeHead(statusCode, JSON_HEADERS).end(JSON.stringify({ error }));
}

/** `reply` is the text that a successful call would return. */
const RESPONDERS = {
  succeed: (response, reply) => sendCompletion(response, reply),
  error: response => sendError(response, 500),
  rateLimit: response => sendError(response, 429),
  rubbish: response => response.writeHead(200, JSON_HEADERS).end('<html>Not JSON</html>'),
  noContent: response => sendCompletion(response, null),
  truncate: (response, reply) =>
    sendCompletion(response, reply.slice(0, reply.length / 2), 'length'),
  timeout: response => response.writeHead(200, JSON_HEADERS).write('{"choices":['),
} satisfies Record<string, (response: ServerResponse, reply: string) => unknown>;

export type StandInMode = keyof typeof RESPONDERS;

export interface ModelStandIn {
  settings: ModelSettings;
  /** Applies to later calls. `{content}` succeeds with exactly that text. */
  mode: StandInMode | { content: string };
  /** Every call so far. */
  requests: { headers: IncomingMessage['headers']; body: { messages: ChatMessage[] } }[];
  stop(): Promise<void>;
}

export function parseStandInMode(name: string = 'succeed'): StandInMode {
  if (!Object.hasOwn(RESPONDERS, name)) {
    throw new Error(`Stand-in mode "${name}" is not one of ${Object.keys(RESPONDERS).join(', ')}`);
  }
  return name as StandInMode;
}

/** Starts an OpenAI-compatible chat endpoint on a free loopback port. */
export async function startModelStandIn(mode: StandInMode = 'succeed'): Promise<ModelStandIn> {
  const server = createServer().listen(0, '127.0.0.1').unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const standIn: ModelStandIn = {
    settings: { url: `http://127.0.0.1:${port}/v1`, name: MODEL_NAME },
    mode,
    requests: [],
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      return sendError(response, 404);
    }
    const body = (await json(request)) as { messages: ChatMessage[] };
    standIn.requests.push({ headers: request.headers, body });
    if (typeof standIn.mode === 'string') {
      RESPONDERS[standIn.mode](response, writeReply(body.messages));
    } else {
      sendCompletion(response, standIn.mode.content);
    }
  }

  server.on('request', (request, response) => {
    handleRequest(request, response).catch(() => sendError(response, 400));
  });
  return standIn;
}
