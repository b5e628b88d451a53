import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

import { startFakeModelServer } from '../test/startFakeModelServer';

let model;
let serverProcess;

beforeEach(async () => {
  model = await startFakeModelServer();
});

afterEach(async () => {
  serverProcess.kill();
  await model.close();
});

function spawnServer(environment) {
  return spawn(process.execPath, ['--import', 'tsx', require.resolve('./main')], {
    env: { PORT: '0', MODEL_BASE_URL: model.baseUrl, MODEL_NAME: 'test-model', ...environment },
  });
}

test('exits with code 1 and names a missing model setting', async () => {
  serverProcess = spawnServer({});

  const [errorOutput] = await Promise.all([
    text(serverProcess.stderr),
    once(serverProcess, 'exit'),
  ]);

  expect(errorOutput).toContain('Cannot start the server: MODEL_API_KEY is required');
  expect(serverProcess.exitCode).toBe(1);
});

test('listens on loopback until SIGTERM', async () => {
  serverProcess = spawnServer({ MODEL_API_KEY: 'test-key' });
  const [logLine] = await once(createInterface(serverProcess.stdout), 'line');
  const [url] = logLine.match(/http:\/\/127\.0\.0\.1:\d+/);
  expect((await fetch(`${url}/health`)).status).toBe(200);

  serverProcess.kill('SIGTERM');
  await once(serverProcess, 'exit');

  expect(serverProcess.exitCode).toBe(0);
});
