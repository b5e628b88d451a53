import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

export const MODEL_SUMMARY = {
  summary: 'Servo line, 400 W to 2 kW',
  keyPoints: ['MOQ 50 units'],
  followUps: ['Send drawing'],
};

export function buildCompletion(content, finishReason = 'stop') {
  return { choices: [{ finish_reason: finishReason, message: { role: 'assistant', content } }] };
}

export function createJsonHandler(statusCode, body) {
  return (response) =>
    response
      .writeHead(statusCode, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
}

/** Starts a loopback chat completions endpoint that records its requests. */
export async function startFakeModelServer(
  sendResponse = createJsonHandler(200, buildCompletion(JSON.stringify(MODEL_SUMMARY))),
) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const { url, headers } = request;
    const recordedRequest = { url, headers, body: await json(request), isClosed: false };
    requests.push(recordedRequest);
    response.once('close', () => {
      recordedRequest.isClosed = true;
    });
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    requests,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
