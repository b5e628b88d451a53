import { createServer } from './createServer';
import { parseConfig } from './parseConfig';

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const server = await createServer(config, process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close());
  }
  await server.listen({ host: config.host, port: config.port });
}

startServer().catch((error: unknown) => {
  console.error('Cannot start the server:', error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
