import * as fc from 'fast-check';

import { RequestError } from '@/api/errors';
import { signedOut } from '@/features/auth/actions';
import { signIn, signOut } from '@/features/auth/authThunks';
import { FakeServer, VALID_PASSWORD } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';
import { advanceTime, type Phone, startPhone } from '@/testing/startPhone';

import { outboxScanDiscarded } from '../actions';
import { stopRecording, submitScan } from '../commandThunks';
import { selectHasStorageError } from '../outboxSlice';
import {
  selectOpenScan,
  selectOutboxScans,
  selectOwnNotices,
  selectUnsentEntries,
} from '../selectors';

const scan = ({ store }: Phone, code: string) => store.dispatch(submitScan(code, 'new_packing'));
const getOutbox = ({ store }: Phone) =>
  selectOutboxScans(store.getState()).map(({ code, status }) => `${code} ${status}`);
const getStoredCodes = ({ server }: Phone) => server.scans.map(({ code }) => code);
const getCommands = ({ server }: Phone) =>
  server.commands.map(({ channel, type }) => `${channel} ${type}`);
const neverResolve = () => new Promise<never>(() => {});

async function startOfflinePhone() {
  const phone = await startPhone();
  phone.server.setReachable(false);
  return phone;
}

async function reconnect({ server }: Phone) {
  server.setReachable(true);
  await advanceTime();
}

async function signInAgain({ store }: Phone) {
  await store.dispatch(signIn({ email: 'linh@example.com', password: VALID_PASSWORD }));
  await advanceTime(2000);
}

describe('a fresh scan', () => {
  it('goes by the socket, normalized, and leaves the outbox', async () => {
    const phone = await startPhone();

    scan(phone, ' spxvn 0482 1357 7301 ');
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

    scan(phone, 'A1');
    await advanceTime(100);

    expect(phone.server.commands).toEqual([]);
  });

  it('is still sent when the storage is full', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    scan(phone, 'A1');
    await advanceTime();

    expect(getStoredCodes(phone)).toEqual(['A1']);
    expect(selectHasStorageError(phone.store.getState())).toBe(true);
  });

  it.each([
    ['7'.repeat(65), 'too_long'],
    ['   ', 'empty'],
  ])('refuses %j as %s', async (code, reason) => {
    const phone = await startPhone();

    expect(scan(phone, code)).toBe(reason);
    expect(getOutbox(phone)).toEqual([]);
  });

  it('is refused without a pairing', async () => {
    const server = new FakeServer();
    server.pairing = null;

    expect(scan(await startPhone({ server }), 'A1')).toBe('not_paired');
  });

  it.each([-360_000, 360_000])(
    'is the open scan when the clocks differ by %d ms',
    async (offset) => {
      const server = new FakeServer();
      server.clockOffsetMs = offset;
      server.addScan({ code: 'OLD1', status: 'recording' });
      const phone = await startPhone({ server });
      await advanceTime(1000);

      scan(phone, 'A1');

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
    scan(phone, 'A1');
    await advanceTime(20_000);
    scan(phone, 'B2');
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

    scan(phone, 'A1');
    await advanceTime(600_000);

    expect(getOutbox(phone)).toEqual(['A1 queued']);
    expect(selectOwnNotices(phone.store.getState())).toEqual([]);
  });

  it('refuses scan 201, keeps the oldest and still queues Stop', async () => {
    const phone = await startOfflinePhone();
    const codes = Array.from({ length: 200 }, (_, index) => `A${index}`);
    codes.forEach((code) => scan(phone, code));

    expect(scan(phone, 'A200')).toBe('outbox_full');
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

    scan(phone, 'A1');
    await advanceTime(2000);
    expect(getOutbox(phone)).toEqual(['A1 queued']);
    isStalled = false;
    await advanceTime(5000);

    expect(getCommands(phone)).toEqual(['http scan']);
  });

  it("does not take a captive portal's page for a confirmation", async () => {
    const phone = await startOfflinePhone();
    phone.server.http.onPost('/scans').reply(200, '<html>Sign in to Wi-Fi</html>');
    scan(phone, 'A1');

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
    scan(phone, 'A1');

    await reconnect(phone);

    expect(getOutbox(phone)).toEqual(['A1 queued']);
  });

  it('does not send a scan that was deleted while queued', async () => {
    const phone = await startOfflinePhone();
    scan(phone, 'A1');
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
    scan(phone, 'A1');
    phone.store.dispatch(stopRecording());
    scan(phone, 'B2');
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

describe('Stop', () => {
  it('sends nothing without an open scan', async () => {
    const phone = await startPhone();

    expect(phone.store.dispatch(stopRecording())).toBe(false);
    await advanceTime();

    expect(getCommands(phone)).toEqual([]);
  });

  it('is sent once when pressed twice', async () => {
    const phone = await startPhone();
    scan(phone, 'A1');

    phone.store.dispatch(stopRecording());
    phone.store.dispatch(stopRecording());
    await advanceTime();

    expect(getCommands(phone)).toEqual(['socket scan', 'socket stop']);
  });

  it('follows its scan when the scan request is delayed 3 s', async () => {
    const phone = await startPhone();
    phone.server.socket.handlers.command = async (command) => {
      await new Promise((resolve) => setTimeout(resolve, 3000));
      return phone.server.receiveCommand({ ...command, channel: 'socket' });
    };

    scan(phone, 'A1');
    await advanceTime(1000);
    phone.store.dispatch(stopRecording());
    await advanceTime(5000);

    expect(getCommands(phone)).toEqual(['http scan', 'http stop', 'socket scan']);
    expect(phone.server.scans).toMatchObject([{ stoppedAt: '2027-01-11T02:41:01.000Z' }]);
  });

  it('ends a recording that continues behind an expired scan', async () => {
    const phone = await startPhone();
    phone.server.addScan({ id: 'scan-1', code: 'A1', status: 'recording' });
    await advanceTime(1000);
    phone.server.addScan({ id: 'scan-2', status: 'failed', failureReason: 'expired_offline' });

    phone.store.dispatch(stopRecording());
    await advanceTime();

    expect(phone.server.commands).toMatchObject([{ type: 'stop', eventId: 'scan-1' }]);
  });

  it('can be queued after an offline restart', async () => {
    const phone = await startPhone();
    phone.server.addScan({ code: 'A1', status: 'recording' });
    await advanceTime();
    phone.server.setReachable(false);

    const { store } = await phone.restart();

    expect(store.dispatch(stopRecording())).toBe(true);
  });
});

describe('sessions', () => {
  it('keeps a scan through a 401 and sends it after the next sign-in', async () => {
    const phone = await startOfflinePhone();
    scan(phone, 'A1');
    phone.store.dispatch(signedOut({ reason: 'unauthorized' }));
    await reconnect(phone);
    expect(getStoredCodes(phone)).toEqual([]);

    await signInAgain(phone);

    expect(getStoredCodes(phone)).toEqual(['A1']);
  });

  it('sends a scan only as the user who made it', async () => {
    const phone = await startOfflinePhone();
    scan(phone, 'A1');
    phone.store.dispatch(signOut());
    await reconnect(phone);

    phone.server.user = buildUser({ id: 'user-2' });
    await signInAgain(phone);
    expect([getOutbox(phone), getStoredCodes(phone)]).toEqual([[], []]);
    phone.store.dispatch(signOut());
    phone.server.user = buildUser({ id: 'user-1' });
    await signInAgain(phone);

    expect(phone.server.scans).toMatchObject([{ code: 'A1', userId: 'user-1' }]);
  });
});

describe('a killed app', () => {
  it('sends its queued scans after the restart', async () => {
    const killedPhone = await startOfflinePhone();
    scan(killedPhone, 'A1');
    scan(killedPhone, 'B2');
    await advanceTime();

    const phone = await killedPhone.restart();
    await reconnect(phone);

    expect(getStoredCodes(phone)).toEqual(['A1', 'B2']);
  });

  it('stores every scan once and in order, whatever fails in between', async () => {
    const step = fc.constantFrom(
      'scan',
      'scan',
      'stop',
      'offline',
      'online',
      'loseAck',
      'kill',
      'wait',
    );

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
        let phone = await startPhone();
        const { server } = phone;
        const codes: string[] = [];
        for (const [index, name] of steps.entries()) {
          if (name === 'scan' && scan(phone, `A${index}`) === null) codes.push(`A${index}`);
          if (name === 'stop') phone.store.dispatch(stopRecording());
          if (name === 'offline' || name === 'online') server.setReachable(name === 'online');
          if (name === 'kill') phone = await phone.restart();
          if (name === 'loseAck') {
            server.socket.handlers.command = (command) => {
              server.setReachable(false);
              server.receiveCommand({ ...command, channel: 'socket' });
              return neverResolve();
            };
          }
          await advanceTime(name === 'wait' ? 3000 : 1);
        }
        await reconnect(phone);
        await advanceTime(5000);

        expect(getStoredCodes(phone)).toEqual(codes);
        expect(selectUnsentEntries(phone.store.getState())).toEqual([]);
        phone.store.dispose();
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});
