import * as fc from 'fast-check';

import { buildScan } from '@/testing/fixtures';

import { mergeOrders } from '../list/mergeOrders';

const getTimestamp = (second) => new Date(second * 1000).toISOString();
const createScan = (id, second, fields) =>
  buildScan({ id, createdAt: getTimestamp(second), ...fields });

const merge = ({ fetchedScans = [], nextCursor = null, ...sources }) =>
  mergeOrders({
    pages: [{ items: fetchedScans, nextCursor }],
    receivedScans: [],
    outboxOrders: [],
    matchesFilter: () => true,
    ...sources,
  });
const mergeIds = (sources) => merge(sources).map(({ id }) => id);

describe('mergeOrders', () => {
  it('sorts received and queued scans among the fetched ones', () => {
    const ids = mergeIds({
      fetchedScans: [createScan('c', 30), createScan('a', 10)],
      receivedScans: [createScan('d', 40)],
      outboxOrders: [createScan('b', 20)],
    });

    expect(ids).toEqual(['d', 'c', 'b', 'a']);
  });

  it('keeps the fetched copy over an older received one', () => {
    const [order] = merge({
      fetchedScans: [createScan('a', 10, { status: 'saved', updatedAt: getTimestamp(20) })],
      receivedScans: [createScan('a', 10, { status: 'recording' })],
    });

    expect(order.status).toBe('saved');
  });

  it('removes a scan that was deleted after the fetch', () => {
    const ids = mergeIds({
      fetchedScans: [createScan('a', 10)],
      receivedScans: [createScan('a', 10, { isDeleted: true, updatedAt: getTimestamp(11) })],
    });

    expect(ids).toEqual([]);
  });

  it('lists a scan once when both the outbox and the server have it', () => {
    const ids = mergeIds({
      fetchedScans: [createScan('a', 10)],
      outboxOrders: [createScan('a', 11)],
    });

    expect(ids).toEqual(['a']);
  });

  it('leaves out a received scan that belongs to a page not yet fetched', () => {
    const ids = mergeIds({
      fetchedScans: [createScan('b', 20)],
      nextCursor: 'b',
      receivedScans: [createScan('a', 10)],
    });

    expect(ids).toEqual(['b']);
  });

  it('applies the filter only to scans that were not fetched', () => {
    const ids = mergeIds({
      fetchedScans: [createScan('a', 10)],
      receivedScans: [createScan('b', 20)],
      matchesFilter: () => false,
    });

    expect(ids).toEqual(['a']);
  });

  it('gives the same list as a refetch, whatever the order of the updates', () => {
    const updates = fc.uniqueArray(fc.record({ index: fc.nat(8), version: fc.nat(5) }), {
      selector: ({ index, version }) => `${index}:${version}`,
    });
    const toScan = ({ index, version }) =>
      createScan(`scan-${index}`, index, { updatedAt: getTimestamp(100 + version) });

    fc.assert(
      fc.property(updates, (receivedUpdates) => {
        const inServerOrder = receivedUpdates.toSorted(
          (a, b) => a.index - b.index || a.version - b.version,
        );
        const latestUpdates = new Map(inServerOrder.map((update) => [update.index, update]));
        const refetchedScans = [...latestUpdates.values()].reverse().map(toScan);

        expect(merge({ receivedScans: receivedUpdates.map(toScan) })).toEqual(refetchedScans);
      }),
      { seed: 1 },
    );
  });
});
