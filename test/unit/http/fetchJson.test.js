import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { SimulatedClock } from 'lugtone-dev/simulation/SimulatedClock.js';
import { fetchJson } from 'lugtone-mobile/src/services/http/fetchJson.js';

const TIMEOUT_MS = 8000;

async function startServer(context, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  const clock = new SimulatedClock();
  const sendRequest = (options) =>
    fetchJson({ fetch, clock }, url, { ...options, timeoutMs: TIMEOUT_MS });
  return { server, clock, sendRequest };
}

test('the body is sent as JSON, with the given headers', async (context) => {
  const { sendRequest } = await startServer(context, async (request, response) => {
    const { authorization, 'content-type': type } = request.headers;
    response.end(JSON.stringify([request.method, authorization, type, await json(request)]));
  });
  const { body } = await sendRequest({
    method: 'PUT',
    headers: { Authorization: 'Bearer abc' },
    body: { tempoBpm: 100 },
  });
  assert.deepEqual(body, ['PUT', 'Bearer abc', 'application/json', { tempoBpm: 100 }]);
});

test('an error page resolves to its status and a null body', async (context) => {
  const { sendRequest } = await startServer(context, (_request, response) => {
    response.writeHead(502).end('<h1>Bad gateway</h1>');
  });
  assert.deepEqual(await sendRequest(), { status: 502, body: null });
});

test('a response whose body never ends rejects at the timeout', async (context) => {
  const { server, clock, sendRequest } = await startServer(context, (_request, response) => {
    response.write('{');
  });
  const rejection = assert.rejects(sendRequest(), { name: 'AbortError' });
  await once(server, 'request');
  await clock.advance(TIMEOUT_MS);
  await rejection;
});

test('a closed connection rejects', async (context) => {
  const { sendRequest } = await startServer(context, (request) => request.socket.destroy());
  await assert.rejects(sendRequest(), TypeError);
});
