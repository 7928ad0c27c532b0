/** `npm run dev`: prepares the dev database, then runs every part until Ctrl-C. */
import { concurrently } from 'concurrently';
import getPort from 'get-port';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { quote } from 'shell-quote';
import which from 'which';

import logins from '../logins.json';
import { EXPO_ENVIRONMENT } from './builds';
import { getPythonExecutable, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import {
  DATABASE_URL,
  getInboxCommand,
  getMailEnvironment,
  getServerCommands,
  REDIS_URL,
  runPythonModule,
} from './serverProcesses';
import { isResponding, waitUntil } from './waitUntil';

const API_PORT = 8000;
const PREVIEW_PORT = 8081;
const MAIL_PORT = 1025;
const API_URL = `http://localhost:${API_PORT}`;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

const environment = {
  SECRET_KEY: 'a public key that is only for development',
  PUBLIC_URL: API_URL,
  DATABASE_URL,
  REDIS_URL,
  REDIS_KEY_PREFIX: 'packreel-dev',
  VIDEO_DIRECTORY: path.join(DATA_DIRECTORY, 'videos'),
  CORS_ORIGINS: JSON.stringify([PREVIEW_URL]),
  ...getMailEnvironment(MAIL_PORT),
  LOG_LEVEL: 'WARNING',
};

async function checkPrerequisites(): Promise<void> {
  if (!existsSync(getPythonExecutable('gunicorn'))) {
    throw new Error("The server's packages are missing. Run: poetry -C server install");
  }
  if (!which.sync('ffmpeg', { nothrow: true })) throw new Error('ffmpeg is not on the PATH.');
  for (const port of [API_PORT, PREVIEW_PORT, MAIL_PORT]) {
    if ((await getPort({ port })) !== port) throw new Error(`Port ${port} is already in use.`);
  }
}

async function printAddresses(): Promise<void> {
  await waitUntil('the desktop app is built', () => isResponding(`${API_URL}/desktop/`));
  await waitUntil('Metro is running', () => isResponding(PREVIEW_URL));
  console.table(logins);
  console.log(`Desktop recorder  ${API_URL}/desktop/`);
  console.log(`Video search      ${API_URL}/desktop/search/`);
  console.log(`Phone preview     ${PREVIEW_URL}`);
  console.log('Emails are printed here. Ctrl-C stops everything.');
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' } } });
  await checkPrerequisites();
  mkdirSync(environment.VIDEO_DIRECTORY, { recursive: true });
  await runPythonModule(environment, 'dev.server', 'prepare');
  await runPythonModule(environment, 'dev.server', 'seed');

  const bindAddress = `${values.lan ? '0.0.0.0' : '127.0.0.1'}:${API_PORT}`;
  const { api, ...workers } = getServerCommands(bindAddress, DATA_DIRECTORY);
  const pythonCommands = {
    api: [...api, '--reload'],
    ...workers,
    mail: getInboxCommand(MAIL_PORT, path.join(DATA_DIRECTORY, 'mail')),
  };
  const { result } = concurrently(
    [
      ...Object.entries(pythonCommands).map(([name, command]) => ({
        name,
        command: quote(command),
        cwd: SERVER_DIRECTORY,
        env: { ...environment, PYTHONUNBUFFERED: '1' },
      })),
      { name: 'desktop', command: 'vite build desktop --watch --logLevel warn' },
      {
        name: 'preview',
        command: `expo start dev --web --localhost --port ${PREVIEW_PORT}`,
        env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
      },
    ],
    { cwd: ROOT_DIRECTORY, prefix: 'name', killOthersOn: ['failure', 'success'] },
  );
  printAddresses().catch((error: Error) => console.error(error.message));
  // concurrently has already printed which command failed.
  process.exit(await result.then(() => 0).catch(() => 1));
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
