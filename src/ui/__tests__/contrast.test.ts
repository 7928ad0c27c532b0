import { cameraColors, palettes } from '../tokens';

const parseChannels = (color) => color.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** A translucent `background` is composited over white, as when the camera faces a label. */
function getContrastRatio(foreground, background) {
  const [red, green, blue, alpha = 1] = parseChannels(background);
  const luminances = [
    getLuminance(parseChannels(foreground)),
    getLuminance([red, green, blue].map((channel) => channel * alpha + 1 - alpha)),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const combine = (foregrounds, backgrounds) =>
  foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));

const SURFACES = ['background', 'surface', 'surfaceMuted', 'surfaceSelected'];

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'])('%s palette', (scheme) => {
  const colors = palettes[scheme];

  it.each([
    ...combine(['textPrimary', 'textSecondary', 'success', 'warning', 'error'], SURFACES),
    ['textOnPrimary', 'textPrimary'],
    ['textOnPrimary', 'error'],
    ['textOnAccent', 'accent'],
    ['success', 'successSurface'],
    ['warning', 'warningSurface'],
    ['error', 'errorSurface'],
  ])('text in %s on %s reaches 4.5:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(
    combine(
      ['controlBorder', 'successIndicator', 'warningIndicator', 'errorIndicator'],
      ['background', 'surface', 'surfaceMuted'],
    ),
  )('a control in %s on %s reaches 3:1', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(3);
  });
});

describe('camera colors', () => {
  it.each([
    ...combine(['text', 'textSecondary', 'accent', 'success', 'error'], ['panel']),
    ['text', 'control'],
    ['textOnLight', 'text'],
    ['textOnLight', 'duplicate'],
  ])('text in %s on %s reaches 4.5:1', (foreground, background) => {
    const ratio = getContrastRatio(cameraColors[foreground], cameraColors[background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
