import { parseConfig } from './parseConfig';

const MODEL_ENVIRONMENT = {
  MODEL_BASE_URL: 'https://model.example/v1',
  MODEL_API_KEY: 'test-key',
  MODEL_NAME: 'test-model',
};

test('defaults to loopback, no trusted proxy and a model timeout below the app timeout', () => {
  expect(parseConfig({ ...MODEL_ENVIRONMENT, HOST: '', PORT: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustedProxies: [],
    model: { timeoutMs: 16_000 },
  });
});

test('names every missing or blank model setting', () => {
  expect(() => parseConfig({ MODEL_NAME: ' ' })).toThrow(
    'MODEL_BASE_URL is required; MODEL_API_KEY is required; MODEL_NAME is required',
  );
});

test('splits TRUST_PROXY at commas', () => {
  const config = parseConfig({ ...MODEL_ENVIRONMENT, TRUST_PROXY: 'loopback, 192.0.2.0/24' });

  expect(config.trustedProxies).toEqual(['loopback', '192.0.2.0/24']);
});

test.each([
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['RATE_LIMIT_PER_MINUTE', '0'],
  ['TRUST_PROXY', 'true'],
  ['MODEL_BASE_URL', 'model.example:8000'],
  ['MODEL_TIMEOUT_MS', '20000'],
  ['MODEL_TOKEN_LIMIT_PARAMETER', 'none'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...MODEL_ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});
