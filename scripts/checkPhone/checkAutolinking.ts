import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { PHONE_PLATFORMS, type PhonePlatform, runExpoTool } from './runExpoTool';

/** Native code that is not a direct dependency in package.json. WatermelonDB's pod needs simdjson. */
const INDIRECT_MODULE_NAMES: Record<PhonePlatform, string[]> = {
  ios: ['on-device-language', 'text-recognition', 'backup-exclusion', '@nozbe/simdjson'],
  android: ['on-device-language', 'text-recognition'],
};

/** The project template links react-native. On Android, burnt calls React Native's ToastAndroid. */
const EXEMPT_MODULE_NAMES: Record<PhonePlatform, string[]> = {
  ios: ['react-native'],
  android: ['react-native', 'burnt'],
};

/** On iOS, expo-speech-recognition wraps SFSpeechRecognizer, which can send audio to a server. */
const FORBIDDEN_MODULE_NAMES: Record<PhonePlatform, string[]> = {
  ios: ['expo-speech-recognition'],
  android: [],
};

const BUILD_FILE_PATTERNS: Record<PhonePlatform, RegExp> = {
  ios: /\.podspec$/,
  android: /^build\.gradle(\.kts)?$/,
};

const dependenciesSchema = z.object({ dependencies: z.record(z.string(), z.unknown()) });
const expoModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });

function parseDependencyNames(json: string): string[] {
  return Object.keys(dependenciesSchema.parse(JSON.parse(json)).dependencies);
}

function hasNativeCode(packageDirectory: string, platform: PhonePlatform): boolean {
  return [packageDirectory, path.join(packageDirectory, platform)]
    .filter((directory) => existsSync(directory))
    .flatMap((directory) => readdirSync(directory))
    .some((fileName) => BUILD_FILE_PATTERNS[platform].test(fileName));
}

function listLinkedModules(projectDirectory: string, platform: PhonePlatform): string[] {
  const runAutolinking = (command: string, platformName: string) =>
    runExpoTool(
      'expo-modules-autolinking',
      [command, '--platform', platformName, '--json'],
      projectDirectory,
    );
  const expoModulesJson = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { modules } = expoModulesSchema.parse(JSON.parse(expoModulesJson));
  return [
    ...modules.map((expoModule) => expoModule.packageName),
    ...parseDependencyNames(runAutolinking('react-native-config', platform)),
  ];
}

/** Returns a failure for each native module that a build would wrongly omit or link. */
export function checkAutolinking(projectDirectory: string): string[] {
  const dependencyNames = parseDependencyNames(
    readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'),
  );
  return PHONE_PLATFORMS.flatMap((platform) => {
    const linkedNames = listLinkedModules(projectDirectory, platform);
    const forbiddenNames = FORBIDDEN_MODULE_NAMES[platform];
    const missingNames = dependencyNames
      .filter((name) => !forbiddenNames.includes(name))
      .filter((name) => !EXEMPT_MODULE_NAMES[platform].includes(name))
      .filter((name) => hasNativeCode(path.join(projectDirectory, 'node_modules', name), platform))
      .concat(INDIRECT_MODULE_NAMES[platform])
      .filter((name) => !linkedNames.includes(name));
    return [
      ...missingNames.map((name) => `${platform}: ${name} is not linked`),
      ...forbiddenNames
        .filter((name) => linkedNames.includes(name))
        .map((name) => `${platform}: ${name} must not be linked`),
    ];
  });
}
