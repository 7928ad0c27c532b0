import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

/** Runs the Expo CLI as for a release build, with no network access. */
export async function runExpo(
  projectDirectory: string,
  args: string[],
  apiUrl = 'https://packreel.example.com',
): Promise<void> {
  await promisify(execFile)(path.join(PROJECT_ROOT, 'node_modules/.bin/expo'), args, {
    cwd: projectDirectory,
    env: {
      ...process.env,
      APP_VARIANT: undefined,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
