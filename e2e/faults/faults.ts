import { execFileSync } from 'node:child_process';

import type { ManagedProcess } from '../../dev/stack/ManagedProcess';
import type { TestServer } from '../../dev/stack/TestServer';
import { ChromiumRecorder } from './ChromiumRecorder';
import type { DataStore } from '../../dev/stack/dataStores';
import type { Random } from './Random';
import type { Station } from './stations';
import type { TcpProxy } from './TcpProxy';

const AFFECTED_STATION_PERCENT = 50;

export interface FaultTargets {
  server: TestServer;
  postgres: DataStore;
  redis: DataStore;
  stations: Station[];
}

export interface Fault {
  /** The stations that the fault can disturb. */
  stations: Station[];
  inject(): unknown;
  /** Resolves once the failed part is available again. */
  repair(): unknown;
}

type FaultFactory = (targets: FaultTargets, random: Random) => Fault;

export const FAULT_FACTORIES = {
  'kill a gunicorn worker': ({ server, stations }, random) => ({
    stations,
    inject: () => process.kill(random.drawItem(listChildPids(server.processes.api)), 'SIGKILL'),
    repair: () => server.waitUntilHealthy(),
  }),
  'kill gunicorn': (targets) => createProcessFault(targets, [targets.server.processes.api]),
  'kill Celery': (targets) => {
    const { sweeper, jobs } = targets.server.processes;
    return createProcessFault(targets, [sweeper, jobs]);
  },
  'crash Redis': ({ redis, stations }) => ({ stations, inject: redis.crash, repair: redis.start }),
  'crash PostgreSQL': ({ postgres, stations }) => ({
    stations,
    inject: postgres.crash,
    repair: postgres.start,
  }),
  'drop phone links': createLinkFaultFactory('phoneLink', (link) => link.drop()),
  'stall phone links': createLinkFaultFactory('phoneLink', (link) => link.stall()),
  'drop recorder links': createLinkFaultFactory('recorderLink', (link) => link.drop()),
  'stall recorder links': createLinkFaultFactory('recorderLink', (link) => link.stall()),
  'kill offline phones': (targets, random) => {
    const stations = drawStations(targets, random);
    return {
      stations,
      // The link fails first, so that the app dies with scans in its outbox.
      inject: () => stations.forEach(({ phoneLink }) => phoneLink.stall()),
      repair: () =>
        Promise.all(
          stations.map(({ phone, phoneLink }) => {
            phone.kill();
            phoneLink.drop();
            phoneLink.restore();
            return phone.restart();
          }),
        ),
    };
  },
  'kill Chromium': ({ stations }) => {
    const [station] = stations;
    if (!(station?.recorder instanceof ChromiumRecorder)) {
      throw new Error('stations[0] must have the real recorder');
    }
    const { recorder } = station;
    return { stations: [station], inject: () => recorder.kill(), repair: () => recorder.start() };
  },
} satisfies Record<string, FaultFactory>;

export type FaultName = keyof typeof FAULT_FACTORIES;

export const FAULT_NAMES = Object.keys(FAULT_FACTORIES) as FaultName[];

function createProcessFault(
  { server, stations }: FaultTargets,
  processes: ManagedProcess[],
): Fault {
  return {
    stations,
    inject: () => Promise.all(processes.map((process) => process.stop())),
    repair() {
      processes.forEach((process) => process.start());
      return server.waitUntilHealthy();
    },
  };
}

function createLinkFaultFactory(
  linkName: 'phoneLink' | 'recorderLink',
  breakLink: (link: TcpProxy) => void,
): FaultFactory {
  return (targets, random) => {
    const stations = drawStations(targets, random);
    return {
      stations,
      inject: () => stations.forEach((station) => breakLink(station[linkName])),
      repair: () => stations.forEach((station) => station[linkName].restore()),
    };
  };
}

/** Always includes the station with the real recorder. */
function drawStations({ stations }: FaultTargets, random: Random): Station[] {
  return stations.filter((_, index) => index === 0 || random.drawBoolean(AFFECTED_STATION_PERCENT));
}

function listChildPids({ pid }: ManagedProcess): number[] {
  const output = execFileSync('pgrep', ['-P', String(pid)], { encoding: 'utf8' });
  return output.trim().split('\n').map(Number);
}
