import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Builds, screenshots and logs. Runs that overlap each need their own. */
export const ARTIFACTS_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.ARTIFACTS_DIRECTORY ?? 'artifacts',
);
export const DESKTOP_BUILD_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'desktop');
export const PREVIEW_BUILD_DIRECTORY = path.join(ARTIFACTS_DIRECTORY, 'preview');

export function getPythonExecutable(name: string): string {
  return path.join(SERVER_DIRECTORY, '.venv/bin', name);
}

export function getNodeExecutable(name: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules/.bin', name);
}
