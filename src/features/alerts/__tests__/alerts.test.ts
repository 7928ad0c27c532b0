import { submitScan } from '@/features/commands/commandThunks';
import { soundToggled, vibrationToggled } from '@/features/settings/settingsSlice';
import { buildScan } from '@/testing/fixtures';
import { advanceTime, startPhone } from '@/testing/startPhone';

import { selectMissedScanCount } from '../alertsSlice';

const CODE = 'SPXVN048213577301';
const DESKTOP_SCAN = { source: 'desktop', userId: null, userName: null, status: 'acknowledged' };

async function scanCode({ store }, code = CODE) {
  store.dispatch(submitScan(code));
  await advanceTime();
}

async function missScans({ server }, scanFields) {
  server.setReachable(false);
  scanFields.forEach((fields) => server.addScan({ ...DESKTOP_SCAN, ...fields }));
  server.setReachable(true);
  await advanceTime();
}

describe('in the foreground', () => {
  it('acceptance check 3: a fresh code plays the new-order tone once', async () => {
    const phone = await startPhone();

    await scanCode(phone);
    phone.server.updateScan(CODE, { status: 'recording' });

    expect(phone.services.sounds.playedTones).toEqual(['new_order']);
  });

  it('acceptance check 4: a duplicate plays its own tone and vibration', async () => {
    const phone = await startPhone();
    phone.server.nextScanFields = { isDuplicate: true };

    await scanCode(phone);

    expect(phone.services.sounds.playedTones).toEqual(['duplicate']);
    expect(phone.services.vibrator.vibrations).toEqual(['duplicate']);
  });

  it('plays the error tone when the desktop does not respond', async () => {
    const phone = await startPhone();

    await scanCode(phone);
    await advanceTime(10_000);

    expect(phone.services.sounds.playedTones).toEqual(['new_order', 'error']);
  });

  it('plays the neutral cue for a queued scan', async () => {
    const phone = await startPhone();
    phone.server.setReachable(false);

    await scanCode(phone);

    expect(phone.services.sounds.playedTones).toEqual(['queued']);
  });

  it('plays the error tone for each refused code', async () => {
    const phone = await startPhone();

    await scanCode(phone, 'X'.repeat(65));
    await scanCode(phone, 'X'.repeat(66));

    expect(phone.services.sounds.playedTones).toEqual(['error', 'error']);
  });

  it('sounds a burst of failures once', async () => {
    const phone = await startPhone();
    const codes = ['A0001', 'A0002', 'A0003'];
    for (const code of codes) await scanCode(phone, code);

    codes.forEach((code) => phone.server.updateScan(code, { status: 'failed' }));

    expect(phone.services.sounds.playedTones.slice(3)).toEqual(['error']);
  });

  it("warns, instead of announcing a new order, when another packer's scan ends the clip", async () => {
    const phone = await startPhone();
    await scanCode(phone);
    phone.server.updateScan(CODE, { status: 'recording' });
    await advanceTime(5000);

    phone.server.addScan({ code: 'A0002', userId: 'other-user', userName: 'Somchai' });

    expect(phone.services.sounds.playedTones).toEqual(['new_order', 'error']);
  });

  it('sounds a desktop scan once, and posts no notification', async () => {
    const { server, services } = await startPhone();

    server.addScan(DESKTOP_SCAN);

    expect(services.sounds.playedTones).toEqual(['new_order']);
    expect(services.push.notifications).toEqual([]);
  });

  it("ignores another workstation's scan", async () => {
    const { server, services } = await startPhone();

    server.addScan({ ...DESKTOP_SCAN, workstationId: 'other-workstation' });

    expect(services.sounds.playedTones).toEqual([]);
  });

  it.each([
    ['camera_frozen', ['error']],
    ['storage_low', []],
  ])('answers the fault %s with %j', async (fault, expectedTones) => {
    const { server, services } = await startPhone();

    server.updateWorkstation({ fault });

    expect(services.sounds.playedTones).toEqual(expectedTones);
  });

  it('only vibrates while Sound is off', async () => {
    const phone = await startPhone();
    phone.store.dispatch(soundToggled(false));

    await scanCode(phone);

    expect(phone.services.sounds.playedTones).toEqual([]);
    expect(phone.services.vibrator.vibrations).toEqual(['new_order']);
  });

  it('only sounds while Vibration is off', async () => {
    const phone = await startPhone();
    phone.store.dispatch(vibrationToggled(false));

    await scanCode(phone);

    expect(phone.services.sounds.playedTones).toEqual(['new_order']);
    expect(phone.services.vibrator.vibrations).toEqual([]);
  });

  it('still sounds when notifications are denied', async () => {
    const { server, services } = await startPhone();
    services.push.permission = 'blocked';

    server.addScan(DESKTOP_SCAN);

    expect(services.sounds.playedTones).toEqual(['new_order']);
  });

  it('counts missed scans without playing their tones', async () => {
    const phone = await startPhone();

    await missScans(phone, [{ code: 'A0001' }, { code: 'A0002' }]);

    expect(phone.services.sounds.playedTones).toEqual([]);
    expect(selectMissedScanCount(phone.store.getState())).toBe(2);
  });
});

describe('in the background', () => {
  async function startInBackground() {
    const phone = await startPhone();
    phone.services.appState.setForeground(false);
    return phone;
  }

  it('posts a pushed scan with its tone, instead of playing it', async () => {
    const { services } = await startInBackground();

    services.push.emitMessage(buildScan({ ...DESKTOP_SCAN, id: 'scan-1', code: CODE }));

    expect(services.sounds.playedTones).toEqual([]);
    expect(services.push.notifications).toEqual([
      {
        scanId: 'scan-1',
        title: 'New order: SPXVN048213577301',
        body: 'New packing · Packing desk 3',
        tone: 'new_order',
        hasSound: true,
      },
    ]);
  });

  it('posts silently while Sound is off', async () => {
    const { store, server, services } = await startInBackground();
    store.dispatch(soundToggled(false));

    server.addScan({ ...DESKTOP_SCAN, isDuplicate: true });

    expect(services.push.notifications).toMatchObject([{ tone: 'duplicate', hasSound: false }]);
  });

  it('posts a failure with its reason', async () => {
    const { server, services } = await startInBackground();
    server.addScan({ ...DESKTOP_SCAN, code: CODE });

    server.updateScan(CODE, { status: 'failed', failureReason: 'storage_full' });

    expect(services.push.notifications.at(-1)).toMatchObject({
      title: 'No video: SPXVN048213577301',
      body: 'Desktop storage is full',
      tone: 'error',
    });
  });

  it('posts one notification for all missed scans', async () => {
    const phone = await startInBackground();

    await missScans(phone, [{ code: 'A0001' }, { code: 'A0002', isDuplicate: true }]);

    expect(phone.services.push.notifications).toMatchObject([
      { title: '2 scans while this phone was away', body: 'A0002, A0001', tone: 'duplicate' },
    ]);
  });
});
