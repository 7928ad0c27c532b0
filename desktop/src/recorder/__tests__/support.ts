import 'fake-indexeddb/auto';

import { IDBFactory } from 'fake-indexeddb';

import { RequestError } from '@/api/errors';

import { createClip } from '../clips/clip';
import { ClipIndex } from '../clips/ClipIndex';

export const WORKSTATION_ID = 'workstation-1';

/** Fakes the clocks, but not `setImmediate`, on which the in-memory IndexedDB runs. */
export function installFakeClock() {
  beforeEach(() => {
    const now = Date.parse('2027-01-11T02:00:00Z');
    jest.useFakeTimers({ now, doNotFake: ['setImmediate', 'nextTick'] });
    // Jest's fake `performance` has no time origin.
    Object.defineProperty(performance, 'timeOrigin', { value: now, configurable: true });
  });
  afterEach(() => jest.useRealTimers());
}

export function openEmptyIndex() {
  globalThis.indexedDB = new IDBFactory();
  return ClipIndex.open();
}

export function buildRequest(eventId, fields = {}) {
  return {
    eventId,
    workstationId: WORKSTATION_ID,
    source: 'mobile',
    code: `CODE-${eventId}`,
    commandType: 'new_packing',
    userName: null,
    isDuplicate: false,
    scannedAt: 0,
    createdAt: 0,
    ...fields,
  };
}

export function buildClip(eventId, fields = {}) {
  return { ...createClip(buildRequest(eventId, fields), 0), ...fields };
}

export function buildSavedClip(eventId, fields = {}) {
  const video = { durationSec: 42, isPartial: false, sha256: `hash-${eventId}` };
  return buildClip(eventId, { status: 'saved', video, ...fields });
}

export function createRequestError(code) {
  return new RequestError({ code, message: code });
}

/** Runs timers and IndexedDB callbacks until `predicate` holds. */
export async function runUntil(predicate, stepMs = 50) {
  for (let stepCount = 0; stepCount < 100_000; stepCount += 1) {
    if (predicate()) return;
    await jest.advanceTimersByTimeAsync(stepMs);
  }
  throw new Error(`predicate never held: ${predicate}`);
}
