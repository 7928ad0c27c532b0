import { RequestError } from '@/api/errors';
import { FakeServer } from '@/testing/FakeServer';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { outboxScanDiscarded } from '../actions';
import { stopRecording } from '../commandThunks';
import { selectHasStorageError } from '../outboxSlice';
import { selectOpenScan, selectOutboxScans, selectOwnNotices } from '../selectors';
import {
  getCommands,
  getOutbox,
  getStoredCodes,
  neverResolve,
  reconnect,
  scanCode,
  startOfflinePhone,
} from './outboxSteps';

describe('a fresh scan', () => {
  it('goes by the socket, normalized, and leaves the outbox', async () => {
    const phone = await startPhone();

    scanCode(phone, ' spxvn 0482 1357 7301 ');
    await advanceTime();

    expect(phone.server.commands).toMatchObject([
      {
        channel: 'socket',
        code: 'spxvn048213577301',
        commandAgeMs: 0,
        workstationId: 'workstation-1',
      },
    ]);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('is not sent before it is stored on the phone', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockImplementation(neverResolve);

    scanCode(phone, 'A1');
    await advanceTime(100);

    expect(phone.server.commands).toEqual([]);
  });

  it('is still sent when the storage is full', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    scanCode(phone, 'A1');
    await advanceTime();

    expect(getStoredCodes(phone)).toEqual(['A1']);
    expect(selectHasStorageError(phone.store.getState())).toBe(true);
  });

  it.each([
    ['7'.repeat(65), 'too_long'],
    ['   ', 'empty'],
  ])('refuses %j as %s', async (code, reason) => {
    const phone = await startPhone();

    expect(scanCode(phone, code)).toBe(reason);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('is refused without a pairing', async () => {
    const server = new FakeServer();
    server.pairing = null;

    expect(scanCode(await startPhone({ server }), 'A1')).toBe('not_paired');
  });

  it.each([-360_000, 360_000])(
    'is the open scan when the clocks differ by %d ms',
    async (offset) => {
      const server = new FakeServer();
      server.clockOffsetMs = offset;
      server.addScan({ code: 'OLD1', status: 'recording' });
      const phone = await startPhone({ server });
      await advanceTime(1000);

      scanCode(phone, 'A1');

      expect(selectOpenScan(phone.store.getState())).toMatchObject({
        code: 'A1',
        scannedAt: Date.now() + offset,
      });
    },
  );
});

describe('offline', () => {
  it('sends queued scans in order by HTTP, each with its age', async () => {
    const phone = await startOfflinePhone();
    scanCode(phone, 'A1');
    await advanceTime(20_000);
    scanCode(phone, 'B2');
    await advanceTime(30_000);
    expect(getOutbox(phone)).toEqual(['A1 queued', 'B2 queued']);

    await reconnect(phone);

    expect(phone.server.commands).toMatchObject([
      { channel: 'http', code: 'A1', commandAgeMs: 50_000 },
      { channel: 'http', code: 'B2', commandAgeMs: 30_000 },
    ]);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('never fails a scan that the server has not received', async () => {
    const phone = await startOfflinePhone();

    scanCode(phone, 'A1');
    await advanceTime(600_000);

    expect(getOutbox(phone)).toEqual(['A1 queued']);
    expect(selectOwnNotices(phone.store.getState())).toEqual([]);
  });

  it('refuses scan 201, keeps the oldest and still queues Stop', async () => {
    const phone = await startOfflinePhone();
    const codes = Array.from({ length: 200 }, (_, index) => `A${index}`);
    codes.forEach((code) => scanCode(phone, code));

    expect(scanCode(phone, 'A200')).toBe('outbox_full');
    expect(phone.store.dispatch(stopRecording())).toBe(true);
    await reconnect(phone);

    expect(getStoredCodes(phone)).toEqual(codes);
    expect(phone.server.scans.filter(({ stoppedAt }) => stoppedAt)).toMatchObject([
      { code: 'A199' },
    ]);
  });

  it('queues a scan when the network carries no traffic, and stores it once later', async () => {
    const phone = await startPhone();
    const { server } = phone;
    let isStalled = true;
    server.socket.handlers.command = neverResolve;
    server.http.onPost('/scans').reply(({ data }) => {
      if (isStalled) return [503];
      return [201, server.receiveCommand({ ...JSON.parse(data), type: 'scan', channel: 'http' })];
    });

    scanCode(phone, 'A1');
    await advanceTime(2000);
    expect(getOutbox(phone)).toEqual(['A1 queued']);
    isStalled = false;
    await advanceTime(5000);

    expect(getCommands(phone)).toEqual(['http scan']);
  });

  it("does not take a captive portal's page for a confirmation", async () => {
    const phone = await startOfflinePhone();
    phone.server.http.onPost('/scans').reply(200, '<html>Sign in to Wi-Fi</html>');
    scanCode(phone, 'A1');

    await reconnect(phone);

    expect(getOutbox(phone)).toEqual(['A1 queued']);
  });

  it.each([
    [403, '<html>Forbidden</html>'],
    [429, { code: 'rate_limited', message: '' }],
    [500, { code: 'internal_error', message: '' }],
  ])('keeps a scan queued after a %d', async (status, body) => {
    const phone = await startOfflinePhone();
    phone.server.http.onPost('/scans').reply(status, body);
    scanCode(phone, 'A1');

    await reconnect(phone);

    expect(getOutbox(phone)).toEqual(['A1 queued']);
  });

  it('does not send a scan that was deleted while queued', async () => {
    const phone = await startOfflinePhone();
    scanCode(phone, 'A1');
    await advanceTime();

    phone.store.dispatch(outboxScanDiscarded(selectOutboxScans(phone.store.getState())[0]!));
    await reconnect(phone);

    expect(getStoredCodes(phone)).toEqual([]);
  });
});

describe('a permanent rejection', () => {
  async function rejectFirstScan() {
    const phone = await startPhone();
    phone.server.socket.handlers.command = (command) => {
      if (command.type === 'scan' && command.code === 'B2') {
        return phone.server.receiveCommand({ ...command, channel: 'socket' });
      }
      throw new RequestError({ code: 'event_conflict', message: 'eventId is in use' });
    };
    scanCode(phone, 'A1');
    phone.store.dispatch(stopRecording());
    scanCode(phone, 'B2');
    await advanceTime();
    return phone;
  }

  it('does not block the scans behind it', async () => {
    expect(getStoredCodes(await rejectFirstScan())).toEqual(['B2']);
  });

  it('stays visible after a restart', async () => {
    const phone = await (await rejectFirstScan()).restart();

    expect(getOutbox(phone)).toEqual(['A1 rejected']);
    expect(selectOwnNotices(phone.store.getState())).toMatchObject([
      { code: 'A1', cause: { type: 'rejected', errorCode: 'event_conflict' } },
    ]);
  });
});
