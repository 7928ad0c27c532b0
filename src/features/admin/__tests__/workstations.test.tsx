import { screen } from '@testing-library/react-native';

import { buildWorkstation } from '@/testing/fixtures';
import { advanceApp, fillField, press, pressInDialog, renderApp } from '@/testing/renderApp';

import { createSupervisorServer, SERVER_ERROR } from './support';

const DETAIL_URL = '/admin/workstations/workstation-1';

function renderWorkstations(url, items) {
  const server = createSupervisorServer();
  server.pairing = null;
  server.http.onGet('/workstations').reply(() => [200, { items }]);
  server.http
    .onPatch('/workstations/workstation-1')
    .reply(({ data }) => [200, Object.assign(items[0], JSON.parse(data))]);
  server.http
    .onDelete('/workstations/workstation-1/token')
    .reply(() => [200, Object.assign(items[0], { isRevoked: true, online: false })]);
  return renderApp({ server, url });
}

describe('an empty account', () => {
  it("gives the supervisor the desktop's address in place of Check-in", async () => {
    const { services } = await renderWorkstations('/', []);

    await press('Copy');

    expect(screen.getByText('Set up your first workstation')).toBeOnTheScreen();
    expect(services.clipboard.text).toBe(services.apiUrl);
  });

  it('opens Check-in as soon as the first workstation exists', async () => {
    const workstations = [];
    await renderWorkstations('/', workstations);

    workstations.push(buildWorkstation());
    await advanceApp(2100);

    expect(screen.getByRole('button', { name: 'Type the code' })).toBeOnTheScreen();
  });
});

describe('WorkstationsScreen', () => {
  it.each([
    [{}, 'Ready'],
    [{}, 'Linh Tran'],
    [{ recording: true }, 'Recording'],
    [{ recording: true, fault: 'camera_frozen' }, 'Desktop camera has frozen'],
    [{ online: false, recording: true, fault: 'camera_frozen' }, 'Offline'],
    [{ online: false, isRevoked: true }, 'No PC connected'],
    [{ pendingUploadCount: 3 }, '3 uploads waiting'],
    [{ isArchived: true }, 'Archived'],
  ])('shows %j as "%s"', async (fields, text) => {
    await renderWorkstations('/admin/workstations', [buildWorkstation(fields)]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('follows a change without a refresh', async () => {
    const workstation = buildWorkstation();
    await renderWorkstations('/admin/workstations', [workstation]);

    workstation.recording = true;
    await advanceApp(2100);

    expect(screen.getByText('Recording')).toBeOnTheScreen();
  });

  it('keeps the list under a notice when an update fails', async () => {
    const { server } = await renderWorkstations('/admin/workstations', [buildWorkstation()]);

    server.http.onGet('/workstations').reply(() => SERVER_ERROR);
    await advanceApp(2100);

    expect(screen.getByText('This may be out of date.')).toBeOnTheScreen();
    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
  });
});

describe('WorkstationScreen', () => {
  it('renames the workstation', async () => {
    await renderWorkstations(DETAIL_URL, [buildWorkstation()]);

    await press(/Name/);
    await fillField('Name', ' Returns desk ');
    await press('Save');

    expect(screen.getByRole('heading', { name: 'Returns desk' })).toBeOnTheScreen();
  });

  it('offers to connect a PC after a revocation', async () => {
    await renderWorkstations(DETAIL_URL, [buildWorkstation()]);

    await press(/Revoke access/);
    await pressInDialog('Revoke access');

    expect(screen.getByText('Connect a PC')).toBeOnTheScreen();
  });

  it('warns about videos that have not been uploaded', async () => {
    await renderWorkstations(DETAIL_URL, [buildWorkstation({ pendingUploadCount: 2 })]);

    await press(/Archive/);

    expect(screen.getByText(/2 videos are still on this PC only/)).toBeOnTheScreen();
  });

  it('offers to restore after archiving', async () => {
    await renderWorkstations(DETAIL_URL, [buildWorkstation()]);

    await press(/Archive/);
    await pressInDialog('Archive');

    expect(screen.getByText('Restore')).toBeOnTheScreen();
  });

  it('says so when the link names an unknown workstation', async () => {
    await renderWorkstations('/admin/workstations/unknown', [buildWorkstation()]);

    expect(screen.getByText('This no longer exists.')).toBeOnTheScreen();
  });
});
