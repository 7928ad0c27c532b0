import { FakeServer } from '@/testing/FakeServer';
import { buildScan, buildUser, buildWorkstation } from '@/testing/fixtures';

export const SERVER_ERROR = [500, { code: 'internal_error', message: 'unhandled exception' }];
export const OTHER_DESK = { workstationId: 'workstation-2', workstationName: 'Returns desk' };
export const SAVED = { status: 'saved', videoState: 'available', videoDurationSec: 51 };

export const VIDEO = {
  url: '/videos/scan-1.mp4?signature=first',
  original: {
    url: '/videos/scan-1/original',
    fileName: 'original.mp4',
    mimeType: 'video/mp4',
    sizeBytes: 8_400_000,
  },
  sha256: 'ab'.repeat(32),
  sizeBytes: 8_400_000,
  durationSec: 130,
  width: 1280,
  height: 720,
  uploadedAt: '2027-01-11T02:41:00.000Z',
  hold: null,
  expiresAt: null,
  deletedAt: null,
};

/** Returns `count` saved scans, one second apart and oldest first. `CODE1` is the newest. */
export function buildHistory(count) {
  return Array.from({ length: count }, (_, index) => ({
    ...SAVED,
    ...OTHER_DESK,
    id: `scan-${count - index}`,
    code: `CODE${count - index}`,
    createdAt: new Date(Date.now() - (count - index) * 1000).toISOString(),
  }));
}

/** Adds the list, detail and delete routes. The list applies the search, but no other filter. */
export function createOrdersServer(scans = [], { role = 'packer', pageSize = 50 } = {}) {
  const server = new FakeServer();
  server.user = buildUser({ role });
  server.scans.push(...scans.map(buildScan));
  const listScans = () => server.scans.filter((scan) => !scan.isDeleted).reverse();
  const findScan = (url) => listScans().find(({ id }) => url === `/scans/${id}`);

  server.http.onGet('/scans').reply(({ params: { q = '', cursor } }) => {
    const matches = listScans().filter(({ code }) => code.includes(q));
    const startIndex = matches.findIndex(({ id }) => id === cursor) + 1;
    const items = matches.slice(startIndex, startIndex + pageSize);
    const hasMore = startIndex + pageSize < matches.length;
    return [200, { items, nextCursor: hasMore ? items.at(-1).id : null }];
  });
  server.http.onGet(/^\/scans\/[^/]+$/).reply(({ url }) => {
    const scan = findScan(url);
    if (!scan) return [404, { code: 'not_found', message: 'scan does not exist' }];
    const occurrences = listScans().filter((other) => other !== scan && other.code === scan.code);
    return [200, { timeline: [], video: null, occurrences, ...scan }];
  });
  server.http.onDelete(/^\/scans\/[^/]+$/).reply(({ url }) => {
    return [200, server.updateScan(findScan(url).code, { isDeleted: true })];
  });
  server.http.onGet('/workstations').reply(200, {
    items: [buildWorkstation(), buildWorkstation({ id: 'workstation-2', name: 'Returns desk' })],
  });
  return server;
}

export function getListRequests(server) {
  return server.http.history.get.filter(({ url }) => url === '/scans').map(({ params }) => params);
}
