import * as fc from 'fast-check';

import { encodeRecord, readEntryData, readLogEntries } from '../packetLog';

function createFile(bytes: Buffer) {
  return {
    getSize: () => bytes.length,
    read: (view, { at }) => bytes.copy(new Uint8Array(view.buffer), 0, Math.min(at, bytes.length)),
  };
}

function readPackets(bytes: Buffer) {
  const file = createFile(bytes);
  return readLogEntries(file).map((entry) => {
    const { capturedAt, isKey, width, height } = entry;
    return { capturedAt, isKey, width, height, data: readEntryData(file, entry) };
  });
}

const PACKET = { capturedAt: 1.5, isKey: true, width: 1280, height: 720, data: Uint8Array.of(7) };

test('version 1 records keep their layout', () => {
  expect(Buffer.from(encodeRecord(PACKET)).toString('hex')).toBe(
    '0101050002d03ff80000000000000000000107',
  );
});

test('zeros left by a power cut end the log', () => {
  expect(readPackets(Buffer.concat([encodeRecord(PACKET), Buffer.alloc(4096)]))).toEqual([PACKET]);
});

test('a log cut at any byte gives exactly the packets written before the cut', () => {
  const packet = fc.record({
    capturedAt: fc.double({ min: 0, max: 4e12, noNaN: true }),
    isKey: fc.boolean(),
    width: fc.nat(4096),
    height: fc.nat(4096),
    data: fc.uint8Array({ minLength: 1, maxLength: 40 }),
  });
  fc.assert(
    fc.property(fc.array(packet), packet, fc.nat(), (wholePackets, lastPacket, cutSeed) => {
      const lastRecord = encodeRecord(lastPacket);
      const truncatedRecord = lastRecord.subarray(0, cutSeed % lastRecord.length);

      const bytes = Buffer.concat([...wholePackets.map(encodeRecord), truncatedRecord]);

      expect(readPackets(bytes)).toEqual(wholePackets);
    }),
    { seed: 1 },
  );
});
