import { setTimeout as delay } from 'node:timers/promises';

import type { ApiUser } from '../../dev/stack/Warehouse';
import { FAULT_FACTORIES, FAULT_NAMES, type FaultName, type FaultTargets } from './faults';
import type { Random } from './Random';
import { listRecoveryProblems, waitForNoProblems } from './recovery';
import type { Station } from './stations';

/** Each of `faultNames` once, in random order, for a random time between the two bounds. */
interface Round {
  faultNames: FaultName[];
  minDurationMs: number;
  maxDurationMs: number;
}

export interface Scenario {
  stationCount: number;
  minScanCount: number;
  rounds: Round[];
  timeoutMs: number;
}

const BRIEF_OUTAGES: Round = { faultNames: FAULT_NAMES, minDurationMs: 500, maxDurationMs: 4900 };
/** These outlast both the heartbeat and the acknowledgement timeout, so some scans must fail. */
const LONG_OUTAGES: Round = {
  faultNames: FAULT_NAMES,
  minDurationMs: 11_000,
  maxDurationMs: 15_000,
};

export const FULL_SCENARIO: Scenario = {
  stationCount: 12,
  minScanCount: 10_000,
  rounds: [BRIEF_OUTAGES, LONG_OUTAGES, BRIEF_OUTAGES],
  timeoutMs: 30 * 60_000,
};

export const SHORT_SCENARIO: Scenario = {
  stationCount: 4,
  minScanCount: 100,
  rounds: [
    { ...BRIEF_OUTAGES, maxDurationMs: 1500 },
    { ...LONG_OUTAGES, faultNames: ['drop recorder links'], maxDurationMs: 12_000 },
  ],
  timeoutMs: 10 * 60_000,
};

export interface Outage {
  faultName: FaultName;
  stations: Station[];
  startedAt: number;
  repairedAt: number;
  recoveredAt: number;
  /** What was still wrong when the wait for recovery timed out. */
  problems: string[];
}

interface ScenarioContext {
  targets: FaultTargets;
  supervisor: ApiUser;
  random: Random;
}

/** Injects one fault at a time while every packer scans. Stops at the first failed recovery. */
export async function runScenario(scenario: Scenario, context: ScenarioContext): Promise<Outage[]> {
  const { targets, random } = context;
  const packers = targets.stations.map(({ packer }) => packer);
  const abortController = new AbortController();
  const scanLoops = packers.map((packer) => packer.scanUntilAborted(abortController.signal));
  const outages: Outage[] = [];

  async function injectFaults(): Promise<void> {
    for (const { faultNames, minDurationMs, maxDurationMs } of scenario.rounds) {
      for (const faultName of random.shuffleItems(faultNames)) {
        const durationMs = random.drawInteger(minDurationMs, maxDurationMs);
        const outage = await causeOutage(faultName, durationMs, context);
        outages.push(outage);
        printOutage(outage, countScans(targets.stations));
        if (outage.problems.length > 0) return;
      }
    }
    while (countScans(targets.stations) < scenario.minScanCount) await delay(100);
  }

  await Promise.all([...scanLoops, injectFaults().finally(() => abortController.abort())]);
  return outages;
}

async function causeOutage(
  faultName: FaultName,
  durationMs: number,
  { targets, supervisor, random }: ScenarioContext,
): Promise<Outage> {
  const { stations, inject, repair } = FAULT_FACTORIES[faultName](targets, random);
  const startedAt = Date.now();
  stations.forEach(({ packer }) => (packer.isInOutage = true));
  await inject();
  await delay(durationMs);
  await repair();
  stations.forEach(({ packer }) => (packer.isInOutage = false));
  const repairedAt = Date.now();
  const problems = await waitForNoProblems(() =>
    listRecoveryProblems(supervisor, targets.stations, repairedAt),
  );
  return { faultName, stations, startedAt, repairedAt, recoveredAt: Date.now(), problems };
}

function countScans(stations: Station[]): number {
  return stations.reduce((scanCount, { packer }) => scanCount + packer.scans.length, 0);
}

function printOutage(outage: Outage, scanCount: number): void {
  const formatSeconds = (durationMs: number): string => (durationMs / 1000).toFixed(1).padStart(4);
  const { faultName, startedAt, repairedAt, recoveredAt } = outage;
  console.log(
    `${faultName.padEnd(24)} down ${formatSeconds(repairedAt - startedAt)} s, ` +
      `recovery ${formatSeconds(recoveredAt - repairedAt)} s, ${scanCount} scans so far`,
  );
  if (outage.problems[0]) console.log(`No recovery: ${outage.problems[0]}`);
}
