/** A PostgreSQL and a Redis server of a run's own, which end with the process that started them. */
import getPort from 'get-port';
import { type CommonOptions, execFile, execFileSync, spawnSync } from 'node:child_process';
import { chmod, chown, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { ManagedProcess } from './ManagedProcess';
import { waitUntil } from './waitUntil';

export interface DataStore {
  url: string;
  /** Resolves once the server accepts connections. */
  start(): Promise<unknown>;
  /** Ends the server without a clean shutdown. */
  crash(): Promise<unknown>;
}

const runFile = promisify(execFile);

function readOutput(executable: string, ...commandArguments: string[]): string {
  return execFileSync(executable, commandArguments, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
async function createPostgresDirectory(directory: string): Promise<CommonOptions> {
  await mkdir(directory);
  if (process.getuid?.() !== 0) return { cwd: directory };
  const uid = Number(readOutput('id', '-u', 'postgres'));
  const gid = Number(readOutput('id', '-g', 'postgres'));
  await chmod(path.dirname(directory), 0o711);
  await chown(directory, uid, gid);
  return { cwd: directory, uid, gid };
}

/** `commandPrefix` is prepended to the server's command, such as `['taskset', '-c', '0,1']`. */
export async function startPostgres(
  parentDirectory: string,
  commandPrefix: string[] = [],
): Promise<DataStore> {
  const directory = path.join(parentDirectory, 'postgres');
  const options = await createPostgresDirectory(directory);
  const port = await getPort();
  const pgCtl = path.join(readOutput('pg_config', '--bindir'), 'pg_ctl');
  const startArguments = [...commandPrefix, pgCtl, 'start', '--pgdata', 'data', '--log', 'log'];
  const crashArguments = ['stop', '--pgdata', 'data', '--mode', 'immediate'];

  const initOptions = '--username packreel --auth trust --encoding UTF8 --locale C --no-sync';
  await runFile(pgCtl, ['init', '--pgdata', 'data', '--options', initOptions], options);
  await writeFile(
    path.join(directory, 'data/postgresql.auto.conf'),
    `listen_addresses = '127.0.0.1'\nport = ${port}\nunix_socket_directories = ''\n`,
  );
  process.once('exit', () => spawnSync(pgCtl, crashArguments, options));

  const postgres = {
    url: `postgresql://packreel@127.0.0.1:${port}/postgres`,
    start: () => runFile('env', startArguments, options),
    crash: () => runFile(pgCtl, crashArguments, options),
  };
  await postgres.start();
  return postgres;
}

export async function startRedis(
  directory: string,
  commandPrefix: string[] = [],
): Promise<DataStore> {
  const port = String(await getPort());
  const server = new ManagedProcess({
    command: [
      ...commandPrefix,
      'redis-server',
      '--bind',
      '127.0.0.1',
      '--port',
      port,
      '--save',
      '',
    ],
    logPath: path.join(directory, 'redis.log'),
    cwd: directory,
  });
  const isAccepting = (): Promise<boolean> =>
    runFile('redis-cli', ['-p', port, 'ping']).then(Boolean, () => false);

  const redis = {
    url: `redis://127.0.0.1:${port}`,
    async start() {
      server.start();
      await waitUntil('Redis accepts connections', isAccepting);
    },
    crash: () => server.stop(),
  };
  await redis.start();
  return redis;
}
