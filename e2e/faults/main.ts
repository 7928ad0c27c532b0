/** `npm run test:faults [-- --short] [-- --seed N]`: scans while parts of the system fail. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { buildDesktop } from '../../dev/stack/builds';
import { TestServer } from '../../dev/stack/TestServer';
import { startPostgres, startRedis } from '../../dev/stack/dataStores';
import { Random } from './Random';
import { FULL_SCENARIO, runScenario, type Scenario, SHORT_SCENARIO } from './scenario';
import { startStations } from './stations';
import { type Verdict, verifyRun } from './verification';

const MAX_PRINTED_VIOLATION_COUNT = 5;

async function runFaultTest(scenario: Scenario, seed: number, directory: string): Promise<Verdict> {
  buildDesktop();
  const [postgres, redis] = await Promise.all([startPostgres(directory), startRedis(directory)]);
  const server = await TestServer.start({
    environment: { DATABASE_URL: postgres.url, REDIS_URL: redis.url, LOG_LEVEL: 'WARNING' },
  });
  console.log(`Seed ${seed}. Server log: ${server.logPath}`);
  const warehouse = await server.createWarehouse();
  const { supervisor } = warehouse;
  const { stationCount } = scenario;
  const stations = await startStations({ warehouse, directory, seed, stationCount });
  const outages = await runScenario(scenario, {
    targets: { server, postgres, redis, stations },
    supervisor,
    random: new Random(`${seed}:faults`),
  });
  return verifyRun({ supervisor, stations, outages, directory });
}

function printVerdict({ counts, violationsByInvariant }: Verdict): void {
  console.table([{ ...counts, seconds: Math.round(process.uptime()) }]);
  for (const [invariant, violations] of Object.entries(violationsByInvariant)) {
    const outcome = violations.length > 0 ? `FAILED (${violations.length})` : 'ok';
    console.log(`${invariant.padEnd(44)} ${outcome}`);
    violations.slice(0, MAX_PRINTED_VIOLATION_COUNT).forEach((line) => console.log(`  ${line}`));
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
  });
  const seed = Number(values.seed);
  if (!Number.isInteger(seed)) throw new Error(`--seed must be an integer, got ${values.seed}`);
  const scenario = values.short ? SHORT_SCENARIO : FULL_SCENARIO;

  // The server's and the browser's temporary files go inside it too.
  const directory = mkdtempSync(path.join(tmpdir(), 'packreel-faults-'));
  process.env.TMPDIR = directory;

  // Each child process is killed by its own exit listener, so this one must be the last.
  function exit(exitCode: number): never {
    process.once('exit', () => rmSync(directory, { recursive: true, force: true, maxRetries: 5 }));
    process.exit(exitCode);
  }
  function abort(reason: unknown): never {
    console.error(reason);
    exit(1);
  }
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP', 'uncaughtException']) process.on(name, abort);
  setTimeout(() => abort(`timed out after ${scenario.timeoutMs} ms`), scenario.timeoutMs);

  const verdict = await runFaultTest(scenario, seed, directory);
  printVerdict(verdict);
  exit(Object.values(verdict.violationsByInvariant).flat().length > 0 ? 1 : 0);
}

void main();
