import { execFileSync } from 'node:child_process';

export const PHONE_PLATFORMS = ['ios', 'android'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

/** Runs one of the expo package's executables offline and returns its standard output. */
export function runExpoTool(
  toolName: 'expo' | 'expo-modules-autolinking',
  toolArguments: readonly string[],
  workingDirectory: string,
): string {
  return execFileSync('npx', ['--no', '--', toolName, ...toolArguments], {
    cwd: workingDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
