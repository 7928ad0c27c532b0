import { advanceTime, startPhone } from '@/testing/startPhone';

import { stopRecording } from '../commandThunks';
import { getCommands, scanCode } from './outboxSteps';

describe('Stop', () => {
  it('sends nothing without an open scan', async () => {
    const phone = await startPhone();

    expect(phone.store.dispatch(stopRecording())).toBe(false);
    await advanceTime();

    expect(getCommands(phone)).toEqual([]);
  });

  it('is sent once when pressed twice', async () => {
    const phone = await startPhone();
    scanCode(phone, 'A1');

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

    scanCode(phone, 'A1');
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
