import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ManagedProcess } from './ManagedProcess';
import { ARTIFACTS_DIRECTORY, DESKTOP_BUILD_DIRECTORY, SERVER_DIRECTORY } from './paths';
import {
  DATABASE_URL,
  type Environment,
  getServerCommands,
  REDIS_URL,
  runPythonModule,
  type ServerProcessName,
} from './serverProcesses';
import { isResponding, waitUntil } from './waitUntil';
import { createLogins, Warehouse } from './Warehouse';

export interface TestServerOptions {
  /** Overrides the server's settings. Only the database name in DATABASE_URL is replaced. */
  environment?: Environment;
  /** Prepended to each server command, such as `['taskset', '-c', '0,1']`. */
  commandPrefix?: string[];
}

/** The real server and its workers, with a database, Redis keys, port and videos of their own. */
export class TestServer {
  private warehouseCount = 0;

  private constructor(
    readonly url: string,
    readonly environment: Environment,
    readonly processes: Record<ServerProcessName, ManagedProcess>,
    readonly logPath: string,
    private readonly directory: string,
  ) {}

  static async start(options: TestServerOptions = {}): Promise<TestServer> {
    const name = `packreel_test_${randomBytes(6).toString('hex')}`;
    const directory = await mkdtemp(path.join(tmpdir(), name));
    const port = await getPort();
    const url = `http://localhost:${port}`;
    const databaseUrl = new URL(options.environment?.DATABASE_URL ?? DATABASE_URL);
    databaseUrl.pathname = `/${name}`;
    const environment = {
      SECRET_KEY: randomBytes(32).toString('hex'),
      PUBLIC_URL: url,
      REDIS_URL,
      REDIS_KEY_PREFIX: name,
      VIDEO_DIRECTORY: path.join(directory, 'videos'),
      DESKTOP_DIRECTORY: DESKTOP_BUILD_DIRECTORY,
      CORS_ORIGINS: '["*"]',
      BCRYPT_ROUNDS: '4',
      ...options.environment,
      DATABASE_URL: databaseUrl.href,
    };

    const logPath = path.join(ARTIFACTS_DIRECTORY, 'logs', `${name}.log`);
    await mkdir(path.dirname(logPath), { recursive: true });
    await mkdir(environment.VIDEO_DIRECTORY, { recursive: true });
    await runPythonModule(environment, 'dev.server', 'prepare');

    const commands = getServerCommands(`127.0.0.1:${port}`, directory);
    const startProcess = (processName: ServerProcessName): ManagedProcess => {
      const command = [...(options.commandPrefix ?? []), ...commands[processName]];
      return new ManagedProcess({ command, logPath, environment, cwd: SERVER_DIRECTORY }).start();
    };
    const processes = {
      api: startProcess('api'),
      sweeper: startProcess('sweeper'),
      jobs: startProcess('jobs'),
    };
    const server = new TestServer(url, environment, processes, logPath, directory);
    await server.waitUntilHealthy();
    return server;
  }

  waitUntilHealthy(): Promise<void> {
    return waitUntil(`the server is healthy (see ${this.logPath})`, () =>
      isResponding(`${this.url}/health`),
    );
  }

  /** Creates an account with a supervisor and a packer, and optionally a week of scans. */
  async createWarehouse({ hasHistory = false } = {}): Promise<Warehouse> {
    this.warehouseCount += 1;
    const logins = createLogins(`lotus${this.warehouseCount}.example.com`);
    const commandArguments = [JSON.stringify(Object.values(logins))];
    if (hasHistory) commandArguments.push('--history');
    await runPythonModule(this.environment, 'dev.server', 'add-account', ...commandArguments);
    return Warehouse.connect(this.url, logins);
  }

  async stop(): Promise<void> {
    await Promise.all(Object.values(this.processes).map((process) => process.stop()));
    await runPythonModule(this.environment, 'dev.server', 'drop');
    await rm(this.directory, { recursive: true, force: true });
  }
}
