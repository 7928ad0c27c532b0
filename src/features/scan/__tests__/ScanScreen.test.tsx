import { screen, within } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo } from 'react-native';

import { submitScan } from '@/features/commands/commandThunks';
import { fakeCamera } from '@/testing/FakeCamera';
import { FakeServer } from '@/testing/FakeServer';
import {
  advanceApp,
  fillField,
  press,
  pressInDialog,
  renderApp,
  runInApp,
} from '@/testing/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const CODE = 'SPXVN048213577301';
const FIRST_SEEN = { createdAt: '2027-01-10T09:12:00.000Z', workstationName: 'Packing desk 1' };

const renderScan = (server?: FakeServer) => renderApp({ url: '/scan', server });
const readCode = (text: string, type?: string) => runInApp(() => fakeCamera.read(text, type));
const getPanel = () => screen.getByTestId('scan-panel');

async function typeCode(text: string) {
  await press('Type a code');
  await fillField('Code on the label', text);
  await press('Send');
}

async function selectCommandType(name: string) {
  await press(/, change$/);
  await press(name, 'radio');
}

async function renderRecording() {
  const app = await renderScan();
  await readCode(CODE);
  await runInApp(() => app.server.updateScan(CODE, { status: 'recording' }));
  return app;
}

describe('overlay', () => {
  it('shows Sent, then Recording with the elapsed time', async () => {
    const { server } = await renderScan();

    await readCode(CODE);
    expect(getPanel()).toHaveTextContent(`Sent${CODE}`);
    await runInApp(() => server.updateScan(CODE, { status: 'recording' }));
    await advanceApp(3000);

    expect(getPanel()).toHaveTextContent(`Recording0:03${CODE}`);
  });

  it('shows Saved with the duration after Stop', async () => {
    const { server } = await renderRecording();

    await press('Stop recording');
    expect(getPanel()).toHaveTextContent(`Stopped${CODE}`);
    await runInApp(() => server.updateScan(CODE, { status: 'saved', videoDurationSec: 51 }));

    expect(getPanel()).toHaveTextContent(`Saved0:51${CODE}`);
  });

  it('shows Duplicate beside Recording, with when and where', async () => {
    const { server } = await renderScan();
    server.nextScanFields = { isDuplicate: true, firstSeen: { ...FIRST_SEEN, status: 'saved' } };

    await readCode(CODE);
    await runInApp(() => server.updateScan(CODE, { status: 'recording' }));

    expect(getPanel()).toHaveTextContent(
      `DuplicateRecording${CODE}First scanned yesterday, 16:12 at Packing desk 1.`,
    );
  });

  it('adds that the first scan of a duplicate has no video', async () => {
    const { server } = await renderScan();
    server.nextScanFields = { isDuplicate: true, firstSeen: { ...FIRST_SEEN, status: 'failed' } };

    await readCode(CODE);

    expect(within(getPanel()).getByText('That scan has no video.')).toBeOnTheScreen();
  });

  it('shows Queued without a connection', async () => {
    const { server } = await renderScan();
    await runInApp(() => server.setReachable(false));

    await readCode(CODE);

    expect(within(getPanel()).getByText('Queued')).toBeOnTheScreen();
    expect(screen.getByText('1 scan queued')).toBeOnTheScreen();
  });

  it('shows Failed after 10 s without an answer, and can scan again', async () => {
    const { server } = await renderScan();
    await readCode(CODE);

    await advanceApp(10_000);
    expect(getPanel()).toHaveTextContent(`Failed${CODE}Desktop did not respondScan again`);
    expect(screen.queryByTestId('notice')).toBeNull();
    await press('Scan again');

    expect(server.scans.map(({ code }) => code)).toEqual([CODE, CODE]);
    expect(getPanel()).toHaveTextContent(`Sent${CODE}`);
  });

  it("shows the previous parcel's failure beside the current scan", async () => {
    const { server } = await renderRecording();
    await advanceApp(2000);
    await readCode('B2');

    await runInApp(() =>
      server.updateScan(CODE, { status: 'failed', failureReason: 'no_footage' }),
    );

    expect(within(screen.getByTestId('notice')).getByText(CODE)).toBeOnTheScreen();
    expect(getPanel()).toHaveTextContent('SentB2');
  });

  it('leaves out a scan that ended before Scan opened', async () => {
    const server = new FakeServer();
    server.addScan({ status: 'saved' });

    await renderScan(server);

    expect(screen.queryByTestId('scan-panel')).toBeNull();
  });

  it('warns of an offline desktop before the packer scans', async () => {
    const { server } = await renderScan();

    await runInApp(() => server.updateWorkstation({ online: false }));

    expect(screen.getByText('Desktop is offline')).toBeOnTheScreen();
  });

  it('is announced to screen readers', async () => {
    await renderRecording();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Recording. ${CODE}`,
    );
  });
});

describe('camera reads', () => {
  it('cause no store update and no render when they are ignored', async () => {
    const { store } = await renderRecording();
    const onStoreUpdate = jest.fn();
    store.subscribe(onStoreUpdate);
    const propsBefore = fakeCamera.props;

    for (const text of [CODE, '2701118KQ4M7XA', CODE, 'packreel://check-in/K7M2Q9XA4B8C3D6E']) {
      await readCode(text);
    }

    expect(onStoreUpdate).not.toHaveBeenCalled();
    // The camera view gets a new props object whenever the screen renders.
    expect(fakeCamera.props).toBe(propsBefore);
  });

  it('do not scan a label again after the app has stalled for 3 s', async () => {
    const { server } = await renderRecording();
    await advanceApp(400);

    jest.setSystemTime(Date.now() + 3000);
    await readCode(CODE);

    expect(server.scans).toHaveLength(1);
  });

  it('offer a stray barcode, and scan it only on request', async () => {
    const { server } = await renderRecording();
    await advanceApp(2000);

    await readCode('4006381333931', 'ean13');
    expect(server.scans).toHaveLength(1);
    await press('Use this code');
    await readCode('4006381333931', 'ean13');

    expect(server.scans.map(({ code }) => code)).toEqual([CODE, '4006381333931']);
    expect(screen.queryByText('Use this code')).toBeNull();
  });

  it('do not scan a label that is still in view when Scan reopens', async () => {
    const { server } = await renderApp();
    await press('New packing');
    await readCode(CODE);
    await press('Back');
    expect(fakeCamera.props).toBeNull();
    await advanceApp(5000);

    await press(/^New packing/);
    await readCode(CODE);

    expect(server.scans).toHaveLength(1);
  });

  it('are ignored while a sheet is open', async () => {
    const { server } = await renderScan();
    await press('Type a code');

    await readCode(CODE);

    expect(server.scans).toEqual([]);
  });

  it('are refused with the error tone when the outbox is full', async () => {
    const { server, store, services } = await renderScan();
    await runInApp(() => {
      server.setReachable(false);
      for (let index = 0; index < 200; index++) store.dispatch(submitScan(`A${index}`, 'refund'));
    });

    await readCode(CODE);

    expect(screen.getByText(/Not scanned: 200 scans are already queued/)).toBeOnTheScreen();
    expect(services.sounds.playedTones.at(-1)).toBe('error');
  });
});

describe('typed codes', () => {
  it('bypass the read window', async () => {
    const { server } = await renderRecording();

    await typeCode(' spxvn 0482 1357 7301 ');

    expect(server.scans.map(({ code }) => code)).toEqual([CODE, 'spxvn048213577301']);
    expect(screen.queryByLabelText('Code on the label')).toBeNull();
  });

  it.each([
    ['7'.repeat(65), 'This code is too long. A code has at most 64 characters.'],
    ['   ', 'Enter the code on the label.'],
  ])('refuse %j with the reason, and keep the text', async (text, expected) => {
    await renderScan();

    await typeCode(text);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByLabelText('Code on the label')).toHaveProp('value', text);
  });
});

describe('command type', () => {
  it('can be switched without leaving the camera', async () => {
    const { server } = await renderScan();

    await selectCommandType('Refund');
    await readCode(CODE);

    expect(server.scans).toMatchObject([{ commandType: 'refund' }]);
  });

  it('counts distinct parcels for Handoff to Shipping until the count is reset', async () => {
    await renderScan();
    await selectCommandType('Handoff to Shipping');

    for (const text of ['A1', 'B2', 'a1']) await typeCode(text);
    expect(screen.getByText('2 parcels')).toBeOnTheScreen();
    await press('Reset');
    await pressInDialog('Reset');

    expect(screen.getByText('0 parcels')).toBeOnTheScreen();
  });

  it('flags a shipped parcel that has no packing scan', async () => {
    const { server } = await renderScan();
    await selectCommandType('Ship Out');
    server.nextScanFields = { isPackingMissing: true };

    await readCode(CODE);

    expect(within(getPanel()).getByText('No packing scan was found.')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('keeps the screen on', async () => {
    await renderScan();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('has a torch', async () => {
    await renderScan();

    await press('Turn on the torch');

    expect(fakeCamera.props?.enableTorch).toBe(true);
  });

  it('gives the reason before it asks for permission', async () => {
    fakeCamera.permission = 'askable';
    await renderScan();
    expect(screen.getByText('The camera reads the codes on shipping labels.')).toBeOnTheScreen();

    await press('Allow camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('acceptance check 12: explains a denied permission and opens the settings', async () => {
    fakeCamera.permission = 'blocked';
    const { services } = await renderScan();

    await press('Open settings');

    expect(screen.getByText('Camera is off for Packreel')).toBeOnTheScreen();
    expect(services.systemSettings.openCount).toBe(1);
  });

  it('starts when the user returns from the settings with the permission', async () => {
    fakeCamera.permission = 'blocked';
    const { services } = await renderScan();

    fakeCamera.permission = 'granted';
    await runInApp(() => services.appState.setForeground(true));

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  it('is not needed to scan a typed code', async () => {
    fakeCamera.permission = 'blocked';
    await renderScan();

    await typeCode(CODE);

    expect(getPanel()).toHaveTextContent(`Sent${CODE}`);
  });

  it('can be started again after it failed', async () => {
    await renderScan();
    await runInApp(() => fakeCamera.props?.onMountError?.({ message: 'camera is in use' }));
    expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();

    await press('Try again');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});
