import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakePlatform } from '../dev/fakes/createFakePlatform';
import { createServices } from '../src/services/createServices';
import { createSqliteAdapterFactory } from './createTestDatabase';
import { NodeFileSystem } from './NodeFileSystem';
import { NodeImageProcessor } from './NodeImageProcessor';

const runningServices = new Set();
const rootDirectories = [];

afterEach(async () => {
  for (const services of runningServices) {
    await services.interpreter.closeConversation();
    await services.recorder.stopRecording();
    await services.transcriptionQueue.stopQueue();
  }
  runningServices.clear();
});

afterAll(() => {
  for (const rootDirectory of rootDirectories)
    rmSync(rootDirectory, { recursive: true, force: true });
});

/** Returns fake devices over real files in `rootDirectory`. */
export function createTestPlatform(rootDirectory = mkdtempSync(path.join(tmpdir(), 'visit-log-'))) {
  rootDirectories.push(rootDirectory);
  const fileSystem = new NodeFileSystem(rootDirectory);
  return createFakePlatform({
    fileSystem,
    imageProcessor: new NodeImageProcessor(fileSystem),
    rootDirectory,
  });
}

/** Launches the real services on SQLite. */
export async function createTestContext(platform = createTestPlatform()) {
  const createDatabaseAdapter = createSqliteAdapterFactory(platform.fileSystem.databaseFilePath);
  const services = await createServices({ platform, createDatabaseAdapter });
  runningServices.add(services);
  return { services, platform, database: services.database };
}

/** Launches new services on the same files without stopping the old ones, as after a kill. */
export function restartApp({ platform }) {
  const nextPlatform = createTestPlatform(platform.rootDirectory);
  nextPlatform.clock.setTimestamp(platform.clock.getTimestamp());
  return createTestContext(nextPlatform);
}
