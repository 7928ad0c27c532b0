import { getStreamQuality } from '../streamQuality';

const createStats = ({ framesPerSecond, ...received }) => [
  { type: 'transport' },
  { type: 'outbound-rtp', frameWidth: 720, frameHeight: 1280, framesPerSecond },
  { type: 'remote-inbound-rtp', ...received },
];

it.each([
  [{ framesPerSecond: 15, fractionLost: 0, roundTripTime: 0.01 }, 'good'],
  [{ framesPerSecond: 15 }, 'good'],
  [{ framesPerSecond: 7 }, 'fair'],
  [{ framesPerSecond: 15, fractionLost: 0.05 }, 'fair'],
  [{ framesPerSecond: 15, roundTripTime: 0.4 }, 'fair'],
  [{ framesPerSecond: 15, fractionLost: 0.2 }, 'poor'],
  [{ framesPerSecond: 2 }, 'poor'],
  [{ framesPerSecond: undefined }, 'poor'],
])('rates %j as %s', (measurements, expectedLevel) => {
  expect(getStreamQuality(createStats(measurements)).level).toBe(expectedLevel);
});

it('names an upright picture by its shorter side', () => {
  expect(getStreamQuality(createStats({ framesPerSecond: 15 })).resolution).toBe(720);
});

it('gives no rating before the desktop has reported', () => {
  expect(
    getStreamQuality([{ type: 'outbound-rtp', frameWidth: 720, frameHeight: 1280 }]),
  ).toBeNull();
});
