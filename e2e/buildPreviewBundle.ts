import { type FullConfig, request } from '@playwright/test';
import { parse } from 'node-html-parser';

const BUNDLE_TIMEOUT_MS = 600_000;

/** Requests the app's bundle once, because Metro's first build can exceed a test's timeout. */
export default async function buildPreviewBundle({ projects }: FullConfig) {
  const { baseURL } = projects[0].use;
  const client = await request.newContext({
    baseURL,
    timeout: BUNDLE_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const page = parse(await (await client.get('/')).text());
  await client.get(page.querySelector('script[src]').getAttribute('src'));
  await client.dispose();
}
