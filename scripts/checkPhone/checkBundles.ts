import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PHONE_PLATFORMS, type PhonePlatform, runExpoTool } from './runExpoTool';

const BYTES_PER_MEGABYTE = 1_000_000;
const PHONE_PLATFORM_SOURCE = '/src/adapters/createPhonePlatform.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|e2e|examples|scripts|server|test)\//;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

/** `sourcePaths` are source map entries: relative to the project, with a leading slash. */
export function checkBundleSources(sourcePaths: readonly string[]): string[] {
  // Also fails when Metro changes its path format, which would disable the pattern silently.
  if (!sourcePaths.includes(PHONE_PLATFORM_SOURCE))
    return [`bundle lacks ${PHONE_PLATFORM_SOURCE}`];
  return sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map((sourcePath) => `bundle contains development code ${sourcePath}`);
}

/** expo-speech-recognition throws at import on iOS, where it is not linked. */
function checkSpeechLibrary(sourcePaths: readonly string[], platform: PhonePlatform): string[] {
  const isBundled = sourcePaths.some((sourcePath) =>
    sourcePath.includes('/expo-speech-recognition/'),
  );
  if (isBundled === (platform === 'android')) return [];
  return [`bundle ${isBundled ? 'contains' : 'lacks'} expo-speech-recognition`];
}

/** Exports both release bundles to `outputDirectory`, prints their sizes and returns their failures. */
export function checkBundles(projectDirectory: string, outputDirectory: string): string[] {
  const platformArguments = PHONE_PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpoTool(
    'expo',
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    projectDirectory,
  );
  const { fileMetadata } = metadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );

  return PHONE_PLATFORMS.flatMap((platform) => {
    const { bundle } = fileMetadata[platform];
    if (!bundle.endsWith('.hbc')) return `${platform}: ${bundle} is not Hermes bytecode`;
    const megabytes = statSync(path.join(outputDirectory, bundle)).size / BYTES_PER_MEGABYTE;
    console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
    const { sources } = sourceMapSchema.parse(
      readJson(path.join(outputDirectory, `${bundle}.map`)),
    );
    return [...checkBundleSources(sources), ...checkSpeechLibrary(sources, platform)].map(
      (failure) => `${platform}: ${failure}`,
    );
  });
}
