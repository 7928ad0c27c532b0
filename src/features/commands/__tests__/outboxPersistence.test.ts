import * as fc from 'fast-check';

import { signedOut } from '@/features/auth/actions';
import { signIn, signOut } from '@/features/auth/authThunks';
import { VALID_PASSWORD } from '@/testing/FakeServer';
import { buildUser } from '@/testing/fixtures';
import { advanceTime, type Phone, startPhone } from '@/testing/startPhone';

import { stopRecording } from '../commandThunks';
import { selectUnsentEntries } from '../selectors';
import {
  getOutbox,
  getStoredCodes,
  neverResolve,
  reconnect,
  scanCode,
  startOfflinePhone,
} from './outboxSteps';

async function signInAgain({ store }: Phone) {
  await store.dispatch(signIn({ email: 'linh@example.com', password: VALID_PASSWORD }));
  await advanceTime(2000);
}

describe('sessions', () => {
  it('keeps a scan through a 401 and sends it after the next sign-in', async () => {
    const phone = await startOfflinePhone();
    scanCode(phone, 'A1');
    phone.store.dispatch(signedOut({ reason: 'unauthorized' }));
    await reconnect(phone);
    expect(getStoredCodes(phone)).toEqual([]);

    await signInAgain(phone);

    expect(getStoredCodes(phone)).toEqual(['A1']);
  });

  it('sends a scan only as the user who made it', async () => {
    const phone = await startOfflinePhone();
    scanCode(phone, 'A1');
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
    scanCode(killedPhone, 'A1');
    scanCode(killedPhone, 'B2');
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
          if (name === 'scan' && scanCode(phone, `A${index}`) === null) codes.push(`A${index}`);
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
