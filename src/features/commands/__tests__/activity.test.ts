import * as fc from 'fast-check';

import type { ScanStatus } from '@/api/types';
import { unpair } from '@/features/pairing/pairingThunks';
import { FakeServer } from '@/testing/FakeServer';
import { buildScan } from '@/testing/fixtures';
import { advanceTime, type Phone, startPhone } from '@/testing/startPhone';

import { selectTrackedScans } from '../activitySlice';
import { stopRecording, submitScan } from '../commandThunks';
import { receiveScans } from '../receiveScans';
import { selectLatestScan, selectOwnNotices, selectTodayCounts } from '../selectors';

const DESKTOP_SCAN = {
  source: 'desktop',
  userId: null,
  userName: null,
  status: 'acknowledged',
} as const;

async function scanCode({ store }: Phone, code: string) {
  store.dispatch(submitScan(code, 'new_packing'));
  await advanceTime();
}

const getStatus = ({ store }: Phone) => selectLatestScan(store.getState())?.event?.status;
const getNotices = ({ store }: Phone) =>
  selectOwnNotices(store.getState()).map(({ code, cause }) => ({ code, ...cause }));

describe('the 10 s timeout', () => {
  it('fails a scan that the desktop has not acknowledged', async () => {
    const phone = await startPhone();
    await scanCode(phone, 'A1');
    phone.server.setReachable(false);

    await advanceTime(9999);
    expect(getStatus(phone)).toBe('pending');
    await advanceTime(1);

    expect(getNotices(phone)).toEqual([
      { code: 'A1', type: 'failed', reason: 'desktop_no_response' },
    ]);
  });

  it('starts when a queued scan reaches the server', async () => {
    const phone = await startPhone();
    phone.server.setReachable(false);
    await scanCode(phone, 'A1');
    await advanceTime(60_000);

    phone.server.setReachable(true);
    await advanceTime(9000);

    expect(getStatus(phone)).toBe('pending');
  });

  it('asks the server before it fails a scan whose status event was lost', async () => {
    const phone = await startPhone();
    await scanCode(phone, 'A1');
    phone.server.socket.setReachable(false);
    phone.server.updateScan('A1', { status: 'recording' });

    await advanceTime(10_000);

    expect([getStatus(phone), getNotices(phone)]).toEqual(['recording', []]);
  });

  it("is undone by the recorder's late answer", async () => {
    const phone = await startPhone();
    await scanCode(phone, 'A1');
    await advanceTime(10_000);

    phone.server.updateScan('A1', { status: 'recording' });

    expect([getStatus(phone), getNotices(phone)]).toEqual(['recording', []]);
  });

  it("sounds once when the server's timeout follows the phone's", async () => {
    const phone = await startPhone();
    await scanCode(phone, 'A1');
    phone.store.dispatch(stopRecording());
    await advanceTime(15_000);

    phone.server.updateScan('A1', { status: 'failed', failureReason: 'desktop_no_response' });
    await advanceTime();

    expect(phone.services.sounds.playedTones).toEqual(['new_order', 'error']);
  });
});

describe('a failure is announced', () => {
  const failure = { status: 'failed', failureReason: 'camera_unavailable' } as const;
  const notices = [{ code: 'A1', type: 'failed', reason: 'camera_unavailable' }];

  async function startRecording() {
    const phone = await startPhone();
    await scanCode(phone, 'A1');
    phone.server.updateScan('A1', { status: 'recording' });
    await advanceTime();
    return phone;
  }

  it('after the packer has scanned the next parcel', async () => {
    const phone = await startRecording();
    await scanCode(phone, 'B2');

    phone.server.updateScan('A1', failure);

    expect(getNotices(phone)).toEqual(notices);
  });

  it('after the app was closed when it happened', async () => {
    const phone = await startRecording();
    phone.store.dispose();
    phone.server.updateScan('A1', failure);

    expect(getNotices(await phone.restart())).toEqual(notices);
  });

  it('after the phone has left the workstation', async () => {
    const phone = await startRecording();
    await phone.store.dispatch(unpair());
    jest.spyOn(phone.server.socket, 'emit').mockImplementation(() => {});
    await advanceTime();

    phone.server.updateScan('A1', failure);
    await advanceTime(5000);

    expect(getNotices(phone)).toEqual(notices);
  });

  it('when the server never sends the status of a scan that has ended', async () => {
    const phone = await startRecording();
    await advanceTime(1000);
    await scanCode(phone, 'B2');
    jest.spyOn(phone.server.socket, 'emit').mockImplementation(() => {});

    phone.server.updateScan('A1', failure);
    await advanceTime(5000);

    expect(getNotices(phone)).toEqual(notices);
  });

  it('when a queued scan has expired', async () => {
    const phone = await startPhone();
    phone.server.setReachable(false);
    await scanCode(phone, 'A1');
    await advanceTime(121_000);
    phone.server.nextScanFields = { status: 'failed', failureReason: 'expired_offline' };

    phone.server.setReachable(true);
    await advanceTime();

    expect(getNotices(phone)).toEqual([{ code: 'A1', type: 'failed', reason: 'expired_offline' }]);
  });

  it('when the video is incomplete', async () => {
    const phone = await startRecording();

    phone.server.updateScan('A1', { status: 'saved', isPartial: true });

    expect(getNotices(phone)).toEqual([{ code: 'A1', type: 'partial' }]);
  });

  it("when another user's scan ends the clip", async () => {
    const phone = await startRecording();
    await advanceTime(1000);

    phone.server.addScan({ id: 'scan-2', code: 'B2', userId: 'user-2', userName: 'Somchai P.' });

    expect(getNotices(phone)).toEqual([
      { code: 'A1', type: 'interrupted', userName: 'Somchai P.' },
    ]);
  });

  it('until the label is scanned again', async () => {
    const phone = await startRecording();
    phone.server.updateScan('A1', failure);

    await scanCode(phone, 'a1');

    expect(getNotices(phone)).toEqual([]);
  });

  it('until a failure inferred from silence is disproved while the app is closed', async () => {
    const phone = await startRecording();
    phone.server.updateScan('A1', { status: 'failed', failureReason: 'desktop_disconnected' });
    await phone.store.dispatch(unpair());
    await advanceTime();
    phone.store.dispose();
    phone.server.updateScan('A1', { status: 'saved', failureReason: null });

    expect(getNotices(await phone.restart())).toEqual([]);
  });

  it('but not for a failure from before the sign-in', async () => {
    const server = new FakeServer();
    server.addScan(failure);

    expect(getNotices(await startPhone({ server }))).toEqual([]);
  });
});

describe('the verdict', () => {
  it('is given once, although the scan arrives as an event and as an acknowledgement', async () => {
    const phone = await startPhone();

    await scanCode(phone, 'A1');
    await advanceTime(2000);
    phone.server.updateScan('A1', { status: 'recording' });
    await advanceTime();

    expect(phone.services.sounds.playedTones).toEqual(['new_order']);
  });

  it('becomes a notice for a duplicate that was queued for a minute', async () => {
    const phone = await startPhone();
    phone.server.setReachable(false);
    await scanCode(phone, 'A1');
    await advanceTime(60_000);
    phone.server.nextScanFields = { isDuplicate: true };

    phone.server.setReachable(true);
    await advanceTime();

    expect(getNotices(phone)).toEqual([{ code: 'A1', type: 'duplicate' }]);
  });

  it('is not given for a desktop scan that synchronizes late', async () => {
    const phone = await startPhone();
    const receivedAt = new Date().toISOString();

    phone.server.addScan({ ...DESKTOP_SCAN, createdAt: '2027-01-11T02:00:00.000Z', receivedAt });
    await advanceTime();

    expect(phone.services.sounds.playedTones).toEqual([]);
  });

  it('is not given for scans that a reconnection catches up on', async () => {
    const phone = await startPhone();
    phone.server.setReachable(false);
    phone.server.addScan(DESKTOP_SCAN);

    phone.server.setReachable(true);
    await advanceTime();

    expect([getStatus(phone), phone.services.sounds.playedTones]).toEqual(['acknowledged', []]);
  });

  it('is not given for another workstation', async () => {
    const phone = await startPhone();

    phone.server.addScan({ ...DESKTOP_SCAN, workstationId: 'workstation-2' });
    await advanceTime();

    expect([getStatus(phone), phone.services.sounds.playedTones]).toEqual([undefined, []]);
  });
});

it("adds scans made since the server's count to today's counts", async () => {
  const server = new FakeServer();
  server.todayCounts = [{ commandType: 'new_packing', count: 128 }];
  server.addScan({ status: 'saved' });
  const phone = await startPhone({ server });
  await advanceTime(1000);

  await scanCode(phone, 'A1');
  server.setReachable(false);
  await scanCode(phone, 'B2');

  expect(selectTodayCounts(phone.store.getState())).toEqual({ new_packing: 130 });
});

it('keeps the latest copy of a scan in any order of arrival', async () => {
  const { store } = await startPhone();
  const statuses: ScanStatus[] = ['pending', 'acknowledged', 'recording', 'stopped', 'saved'];
  const permutations = fc.shuffledSubarray([0, 1, 2, 3, 4], { minLength: 5 });

  fc.assert(
    fc.property(permutations, fc.uuid(), (indexes, id) => {
      for (const index of indexes) {
        const updatedAt = `2027-01-11T02:41:0${index}.000Z`;
        store.dispatch(
          receiveScans([buildScan({ id, status: statuses[index], updatedAt })], 'live'),
        );
      }
      return (
        selectTrackedScans(store.getState()).find((copy) => copy.id === id)?.status === 'saved'
      );
    }),
    { seed: 1, numRuns: 50 },
  );
});

it("keeps today's count right through more scans than the phone tracks", async () => {
  const { store, server } = await startPhone();

  for (let count = 1; count <= 120; count++) {
    await advanceTime(1000);
    server.todayCounts = [{ commandType: 'new_packing', count }];
    const receivedAt = new Date().toISOString();
    server.addScan({ ...DESKTOP_SCAN, id: `scan-${count}`, status: 'saved', receivedAt });
  }
  await advanceTime();

  expect(selectTodayCounts(store.getState())).toEqual({ new_packing: 120 });
});
