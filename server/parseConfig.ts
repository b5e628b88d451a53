import { z } from 'zod';

import { SUMMARY_TIMEOUT_MS } from '../src/domain/summary/summaryContract';

/** The part of the app's timeout that is reserved for the connection, upload and response. */
const NETWORK_MARGIN_MS = 4000;
const MAX_MODEL_TIMEOUT_MS = SUMMARY_TIMEOUT_MS - NETWORK_MARGIN_MS;

const requiredStringSchema = z.string('is required');

function createIntegerSchema(min: number, max: number) {
  return z.coerce.number(`must be an integer from ${min} to ${max}`).int().min(min).max(max);
}

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .refine(
    (addresses) => addresses.every((address) => proxyAddressSchema.safeParse(address).success),
    'must list IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
  );

const environmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(8787),
  TRUST_PROXY: proxyListSchema.default([]),
  RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 100_000).default(20),
  MODEL_BASE_URL: requiredStringSchema.pipe(
    z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' }),
  ),
  MODEL_API_KEY: requiredStringSchema,
  MODEL_NAME: requiredStringSchema,
  MODEL_TIMEOUT_MS: createIntegerSchema(1, MAX_MODEL_TIMEOUT_MS).default(MAX_MODEL_TIMEOUT_MS),
  MODEL_TOKEN_LIMIT_PARAMETER: z
    .enum(['max_tokens', 'max_completion_tokens'], 'must be max_tokens or max_completion_tokens')
    .default('max_tokens'),
});

/**
 * Reads the settings from `environment`, where a blank variable counts as unset. The thrown error
 * names every missing or invalid variable and omits the values, which may be secret.
 */
export function parseConfig(environment: Readonly<Record<string, string | undefined>>) {
  const entries = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: variables, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    throw new Error(
      error.issues.map(({ path, message }) => `${path.join('.')} ${message}`).join('; '),
    );
  }
  return {
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    model: {
      baseUrl: variables.MODEL_BASE_URL,
      apiKey: variables.MODEL_API_KEY,
      name: variables.MODEL_NAME,
      timeoutMs: variables.MODEL_TIMEOUT_MS,
      tokenLimitParameter: variables.MODEL_TOKEN_LIMIT_PARAMETER,
    },
  };
}

export type ServerConfig = ReturnType<typeof parseConfig>;
