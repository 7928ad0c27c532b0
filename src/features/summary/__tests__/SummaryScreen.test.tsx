import { screen } from '@testing-library/react-native';

import {
  createOrdersServer,
  getListRequests,
  SERVER_ERROR,
} from '@/features/orders/__tests__/ordersServer';
import { press, renderApp } from '@/testing/renderApp';

const NO_SCANS = {
  scanCount: 0,
  parcelCount: 0,
  videoCount: 0,
  missingVideoCount: 0,
  duplicateCount: 0,
  medianPackingSec: null,
};
const FIGURES = {
  scanCount: 41,
  parcelCount: 35,
  videoCount: 39,
  missingVideoCount: 1,
  duplicateCount: 2,
  medianPackingSec: 46.5,
};
const SUMMARY = {
  totals: FIGURES,
  buckets: [
    {
      ...NO_SCANS,
      startsAt: '2027-01-10T01:00:00Z',
      scanCount: 30,
      videoCount: 29,
      missingVideoCount: 1,
    },
    { ...NO_SCANS, startsAt: '2027-01-11T02:00:00Z', scanCount: 11, videoCount: 10 },
  ],
  workstations: [{ ...FIGURES, id: 'workstation-1', name: 'Packing desk 3' }],
  packers: [{ ...FIGURES, id: null, name: null }],
};
const STORAGE = {
  usedBytes: 126e9,
  videoCount: 900,
  freeBytes: 374e9,
  daysRemaining: 42,
  isLow: false,
};

function renderSummary({ summary = [200, SUMMARY], storage = [200, STORAGE] } = {}) {
  const server = createOrdersServer([], { role: 'supervisor' });
  server.http.onGet('/summary').reply(() => summary);
  server.http.onGet('/storage').reply(() => storage);
  return renderApp({ server, url: '/summary' });
}

describe('Summary', () => {
  it('shows the four totals', async () => {
    await renderSummary();

    expect(screen.getByLabelText('Parcels packed: 35')).toBeOnTheScreen();
    expect(screen.getByLabelText('Scans with video: 97.5%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Duplicates: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Median packing time: 0:47')).toBeOnTheScreen();
  });

  it('has a row for each workstation, and one for scans without a packer', async () => {
    await renderSummary();

    expect(screen.getByText('Packing desk 3')).toBeOnTheScreen();
    expect(screen.getByText('Scanned on a desktop')).toBeOnTheScreen();
  });

  it("gives a bar's counts when it is pressed", async () => {
    await renderSummary();
    expect(screen.getByText('1 in progress')).toBeOnTheScreen();

    await press('08:00 · 30 scans');

    expect(screen.getByText('29 with video')).toBeOnTheScreen();
    expect(screen.getByText('1 without')).toBeOnTheScreen();
  });

  it('draws a week by day', async () => {
    const { server } = await renderSummary();

    await press('7 days');

    expect(server.http.history.get.at(-1).params).toEqual({ range: '7d' });
    expect(screen.getByRole('button', { name: 'Yesterday · 30 scans' })).toBeOnTheScreen();
  });

  it('opens the scans without video in Orders', async () => {
    const { server, getPathname } = await renderSummary();
    await press('7 days');

    await press('Show');

    expect(getPathname()).toBe('/orders');
    expect(getListRequests(server).at(-1)).toEqual({ range: '7d', noVideo: true });
  });

  it('still shows storage on a day without scans', async () => {
    await renderSummary({ summary: [200, { ...SUMMARY, totals: NO_SCANS }] });

    expect(screen.getByText('No scans today')).toBeOnTheScreen();
    expect(screen.getByText('126 GB in 900 videos')).toBeOnTheScreen();
  });

  it.each([
    ['374 GB free, enough for about 42 days.', {}],
    ['374 GB free, enough for more than a year.', { daysRemaining: 900 }],
    ['374 GB free.', { daysRemaining: null }],
    ['Storage is running out', { isLow: true }],
  ])('says "%s"', async (text, fields) => {
    await renderSummary({ storage: [200, { ...STORAGE, ...fields }] });

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('shows a failed load as an error', async () => {
    await renderSummary({ summary: SERVER_ERROR });

    expect(screen.getByText("This didn't load")).toBeOnTheScreen();
  });

  it('keeps the figures when only storage fails', async () => {
    await renderSummary({ storage: SERVER_ERROR });

    expect(screen.getByLabelText('Parcels packed: 35')).toBeOnTheScreen();
    expect(screen.getByText(/^Storage figures didn't load/)).toBeOnTheScreen();
  });
});
