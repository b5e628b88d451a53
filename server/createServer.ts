import { fastifyRateLimit } from '@fastify/rate-limit';
import { fastify, type FastifyError, type FastifyInstance } from 'fastify';

import {
  HEALTH_PATH,
  type HealthResponse,
  MAX_REQUEST_BYTES,
  SUMMARIZE_PATH,
  SUMMARY_TIMEOUT_MS,
} from '../src/domain/summary/summaryContract';
import { createSummaryModel } from './createSummaryModel';
import { HttpError } from './HttpError';
import type { ServerConfig } from './parseConfig';
import { parseSummaryRequest } from './parseSummaryRequest';

/** Replaces the message of a library's error, because it can quote the request. */
function convertToHttpError(error: FastifyError | HttpError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) {
    return new HttpError('requestTooLarge', `body exceeds ${MAX_REQUEST_BYTES} bytes`);
  }
  if (error.statusCode === 400 || error.statusCode === 415) {
    return new HttpError('invalidRequest', 'body must be JSON with Content-Type application/json');
  }
  return new HttpError('internalError', `unexpected ${error.name}`);
}

/** Returns a server that is not listening yet. It writes JSON log lines to `logStream`. */
export async function createServer(
  config: ServerConfig,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const model = createSummaryModel(config.model);
  const server = fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: SUMMARY_TIMEOUT_MS,
    trustProxy: config.trustedProxies,
    logger: {
      stream: logStream,
      // The default serializer logs the client's address and the URL with its query string.
      serializers: { req: ({ method, routeOptions }) => ({ method, route: routeOptions.url }) },
    },
  });

  await server.register(fastifyRateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { max }) =>
      new HttpError('rateLimited', `client exceeded ${max} requests per minute`),
  });

  // During shutdown, a keep-alive connection would delay `close` until its idle timeout.
  server.addHook('onSend', async (_request, reply) => {
    if (!server.server.listening) reply.header('connection', 'close');
  });

  server.setErrorHandler<FastifyError | HttpError>((error, request, reply) => {
    const { statusCode, code, message } = convertToHttpError(error);
    request.log[statusCode >= 500 ? 'error' : 'info']({ code }, message);
    return reply.code(statusCode).send({ code, message });
  });

  server.setNotFoundHandler(() => {
    throw new HttpError('notFound', `expected POST ${SUMMARIZE_PATH} or GET ${HEALTH_PATH}`);
  });

  server.get(HEALTH_PATH, { config: { rateLimit: false } }, (): HealthResponse => ({
    status: 'ok',
  }));

  server.post(SUMMARIZE_PATH, async (request, reply) => {
    // `request.signal` follows the request stream, which closes as soon as the body is read.
    const disconnectController = new AbortController();
    reply.raw.once('close', () => disconnectController.abort());
    return model.generateSummary(parseSummaryRequest(request.body), disconnectController.signal);
  });

  return server;
}
