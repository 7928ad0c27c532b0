import * as fc from 'fast-check';

import { cutClip } from '../../clips/cut';
import { PacketBuffer } from '../PacketBuffer';

/** Appends a packet every 100 ms, with a key frame each second. */
function appendSession(buffer, sessionId, startMs, endMs) {
  for (let capturedAt = startMs; capturedAt <= endMs; capturedAt += 100) {
    buffer.append({ sessionId, capturedAt, isKey: (capturedAt - startMs) % 1000 === 0 });
  }
  return buffer;
}

function getRange(packets) {
  return [packets[0].capturedAt, packets.at(-1).capturedAt];
}

test('a clip starts at the key frame before 3 s of pre-roll', () => {
  const buffer = appendSession(new PacketBuffer(), 1, 0, 10_000);

  expect(getRange(buffer.selectClipPackets(8500, 1))).toEqual([5000, 10_000]);
});

test('a scan that waited 2 minutes gets its whole pre-roll', () => {
  const buffer = appendSession(new PacketBuffer(), 1, 0, 600_000);

  expect(getRange(buffer.selectClipPackets(480_000, 1))).toEqual([477_000, 600_000]);
});

test('packets older than 2.5 minutes are dropped', () => {
  const buffer = appendSession(new PacketBuffer(), 1, 0, 600_000);

  expect(getRange(buffer.selectClipPackets(0, 1))).toEqual([450_000, 600_000]);
});

test('a clip holds packets of one session only', () => {
  const buffer = appendSession(appendSession(new PacketBuffer(), 1, 0, 5000), 2, 6000, 9000);

  expect(getRange(buffer.selectClipPackets(4000, 2))).toEqual([1000, 5000]);
  expect(getRange(buffer.selectClipPackets(7000, 2))).toEqual([6000, 9000]);
});

test('a scan after the camera stopped gets no packets', () => {
  const buffer = appendSession(new PacketBuffer(), 1, 0, 5000);

  expect(buffer.selectClipPackets(5500, null)).toEqual([]);
});

test('consecutive clips start on a key frame and leave out no frame between them', () => {
  const buffer = appendSession(new PacketBuffer(), 1, 0, 120_000);
  fc.assert(
    fc.property(fc.nat(60_000), fc.nat(30_000), (firstScannedAt, intervalMs) => {
      const secondScannedAt = firstScannedAt + intervalMs;
      const cut = (scannedAt, endsAt) =>
        cutClip(buffer.selectClipPackets(scannedAt, 1), scannedAt, endsAt).frames;

      const first = cut(firstScannedAt, secondScannedAt);
      const second = cut(secondScannedAt, 120_000);

      expect([first[0].frame.isKey, second[0].frame.isKey]).toEqual([true, true]);
      expect(second[0].frame.capturedAt).toBeLessThanOrEqual(first.at(-1).frame.capturedAt);
    }),
    { seed: 1 },
  );
});
