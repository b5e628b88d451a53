const STATUS_CODES = {
  invalidRequest: 400,
  notFound: 404,
  requestTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  modelFailed: 502,
  modelTimeout: 504,
} as const;

/** An error response. `message` is logged and sent, so it must hold no request or model text. */
export class HttpError extends Error {
  readonly code: keyof typeof STATUS_CODES;
  readonly statusCode: number;

  constructor(code: keyof typeof STATUS_CODES, message: string) {
    super(message);
    this.name = 'HttpError';
    this.code = code;
    this.statusCode = STATUS_CODES[code];
  }
}
