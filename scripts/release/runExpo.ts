import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI in `projectDirectory` without prompts or network access. Throws when it fails. */
export function runExpo(projectDirectory: string, expoArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
