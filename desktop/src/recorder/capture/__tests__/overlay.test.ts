import { formatOverlayText } from '../overlayText';
import { paintBand } from '../paintBand';

test.each([
  ['Asia/Jakarta', 'Desk 3 · 2027-01-11 06:54:00 +07:00'],
  ['Asia/Yangon', 'Desk 3 · 2027-01-11 06:24:00 +06:30'],
  ['UTC', 'Desk 3 · 2027-01-10 23:54:00 +00:00'],
])("the overlay shows the server's time in %s", (timeZone, expected) => {
  const settings = { workstationName: 'Desk 3', timeZone, clockOffsetMs: 360_000 };

  expect(formatOverlayText(settings, Date.parse('2027-01-10T23:48:00Z'))).toBe(expected);
});

describe('a band in the bottom right quarter of a 4×4 frame', () => {
  const pixels = Uint8ClampedArray.from([1, 2, 3, 4].flatMap((gray) => [gray, gray, gray, 255]));
  const band = { x: 2, y: 2, width: 2, height: 2, pixels };
  const expectedLuma = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2, 0, 0, 3, 4];

  test('is painted in I420', () => {
    const frame = new Uint8Array(24);
    const layout = [
      { offset: 0, stride: 4 },
      { offset: 16, stride: 2 },
      { offset: 20, stride: 2 },
    ];

    paintBand(frame, 'I420', layout, band);

    expect([...frame]).toEqual([...expectedLuma, 0, 0, 0, 128, 0, 0, 0, 128]);
  });

  test('is painted in NV12', () => {
    const frame = new Uint8Array(24);
    const layout = [
      { offset: 0, stride: 4 },
      { offset: 16, stride: 4 },
    ];

    paintBand(frame, 'NV12', layout, band);

    expect([...frame]).toEqual([...expectedLuma, 0, 0, 0, 0, 0, 0, 128, 128]);
  });

  test('is painted in RGBX', () => {
    const frame = new Uint8Array(64);

    paintBand(frame, 'RGBX', [{ offset: 0, stride: 16 }], band);

    expect([...frame].filter((_, index) => index % 4 === 1)).toEqual(expectedLuma);
  });
});
