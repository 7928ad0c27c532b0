import { execFile, type ExecFileException } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { getPythonExecutable, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';

export type Environment = Record<string, string>;
export type ServerProcessName = 'api' | 'sweeper' | 'jobs';

/** The addresses of the local services, unless the environment gives others. */
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///packreel_dev';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://localhost:6379';

/** The commands of docs/deployment.md, to be run in `server/`. */
export function getServerCommands(
  bindAddress: string,
  stateDirectory: string,
): Record<ServerProcessName, string[]> {
  const worker = [getPythonExecutable('celery'), '--quiet', '--app', 'packreel.worker', 'worker'];
  const beat = ['--beat', '--schedule', path.join(stateDirectory, 'celery-schedule')];
  return {
    api: [getPythonExecutable('gunicorn'), '--bind', bindAddress],
    sweeper: [...worker, '--queues', 'realtime', '--pool', 'solo', ...beat],
    jobs: [...worker, '--queues', 'default', '--pool', 'threads', '--concurrency', '2'],
  };
}

/** Runs `python -m <moduleName>` with the server's packages. Rejects with its error output. */
export async function runPythonModule(
  environment: Environment,
  moduleName: string,
  ...commandArguments: string[]
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    getPythonExecutable('python'),
    ['-m', moduleName, ...commandArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...environment, PYTHONPATH: SERVER_DIRECTORY },
      maxBuffer: Infinity,
    },
  ).catch((error: ExecFileException) => {
    throw new Error(error.stderr?.trim() || error.message);
  });
  return stdout;
}

/** An SMTP server that prints each email and saves it as `<outputDirectory>/<address>/<n>.html`. */
export function getInboxCommand(port: number, outputDirectory: string): string[] {
  // `env` lets the handler be imported from any working directory.
  const python = ['env', `PYTHONPATH=${ROOT_DIRECTORY}`, getPythonExecutable('python')];
  const handler = ['--class', 'dev.server.inbox.Inbox', outputDirectory];
  return [...python, '-m', 'aiosmtpd', '--nosetuid', '--listen', `127.0.0.1:${port}`, ...handler];
}

export function getMailEnvironment(port: number): Environment {
  return {
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(port),
    MAIL_SECURITY: 'none',
    MAIL_SENDER: 'Packreel <packreel@example.com>',
  };
}
