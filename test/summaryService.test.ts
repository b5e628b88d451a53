import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { createSummaryService } from '../src/adapters/summaryService';

// Tests in src/adapters run under jest-expo, which mocks fetch. These need a real one.

const REQUEST = { language: 'en', questions: [], answers: [], notes: 'MOQ 50' };
const RESPONSE = { summary: 'Servo line', keyPoints: ['MOQ 50 units'], followUps: [] };

let server;

async function startServer(sendResponse) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await text(request) });
    sendResponse(response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { requests, backendUrl: `http://127.0.0.1:${server.address().port}/api/` };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('posts the request under the path of backendUrl', async () => {
  const { requests, backendUrl } = await startServer((response) =>
    response.end(JSON.stringify(RESPONSE)),
  );

  expect(await createSummaryService().summarize(REQUEST, backendUrl)).toEqual(RESPONSE);
  expect(requests).toEqual([
    { method: 'POST', url: '/api/summarize', body: JSON.stringify(REQUEST) },
  ]);
});

test.each([
  ['status 429', (response) => response.writeHead(429).end(JSON.stringify(RESPONSE))],
  ['status 503', (response) => response.writeHead(503).end()],
  ['a redirect', (response) => response.writeHead(307, { location: '/other' }).end()],
  ['an HTML body', (response) => response.end('<html>')],
  ['an incomplete body', (response) => response.end('{"summary":"Servo line"}')],
  ['a closed connection', (response) => response.destroy()],
])('rejects %s without a retry', async (_name, sendResponse) => {
  const { requests, backendUrl } = await startServer(sendResponse);

  await expect(createSummaryService().summarize(REQUEST, backendUrl)).rejects.toHaveProperty(
    'message',
  );
  expect(requests).toHaveLength(1);
});

test('aborts a response whose body never ends', async () => {
  const { backendUrl } = await startServer((response) => response.write('{'));

  await expect(createSummaryService(50).summarize(REQUEST, backendUrl)).rejects.toMatchObject({
    name: 'AbortError',
  });
});

test('accepts only the health response of the contract', async () => {
  const bodies = ['{"status":"ok"}', '{}'];
  const { backendUrl } = await startServer((response) => response.end(bodies.shift()));
  const { checkHealth } = createSummaryService();

  await expect(checkHealth(backendUrl)).resolves.toBeUndefined();
  await expect(checkHealth(backendUrl)).rejects.toMatchObject({ name: 'ZodError' });
});
