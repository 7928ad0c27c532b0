import * as fc from 'fast-check';

import type { CommandType } from '@/api/types';

import { LabelReader } from '../LabelReader';

const TRACKING_CODE = 'SPXVN048213577301';
const EAN_13 = '4006381333931';

type Read = [time: number, text: string, throttleMs?: number];

/** Returns a read every 200 ms in `[start, end)`, cycling through `texts`. */
function createReads(start: number, end: number, ...texts: string[]): Read[] {
  return Array.from({ length: Math.ceil((end - start) / 200) }, (_, index) => [
    start + index * 200,
    texts[index % texts.length]!,
  ]);
}

/** Returns each decision other than `ignore` as "time type code". */
function runReads(
  reads: Read[],
  {
    reader = new LabelReader(),
    openScanCode = null as string | null,
    commandType = 'new_packing' as CommandType,
  } = {},
): string[] {
  return reads.flatMap(([now, text, throttleMs]) => {
    const barcode = { text, isEan13: /^\d{13}$/.test(text), throttleMs };
    const decision = reader.read(barcode, { now, commandType, openScanCode });
    return decision.type === 'ignore' ? [] : [`${now} ${decision.type} ${decision.code}`];
  });
}

describe('one label is one scan', () => {
  it('scans a code once while it stays in view, also after Stop', () => {
    const reader = new LabelReader();

    const beforeStop = runReads(createReads(0, 5000, 'A1'), { reader, openScanCode: 'A1' });
    const afterStop = runReads(createReads(5000, 10_000, 'A1'), { reader, openScanCode: null });

    expect([...beforeStop, ...afterStop]).toEqual(['0 accept A1']);
  });

  it('scans a label with two alternating codes once', () => {
    const reads = createReads(0, 10_000, '862000000001', '2701118KQ4M7XA');

    expect(runReads(reads)).toEqual(['0 accept 862000000001']);
  });

  it("ignores a label's second code between two throttled reads of its first", () => {
    const reads: Read[] = [
      [0, 'A1', 500],
      [660, 'A1', 500],
      [1320, 'A1', 500],
      [1900, 'B2'],
      [1980, 'A1', 500],
    ];

    expect(runReads(reads)).toEqual(['0 accept A1']);
  });

  it('scans a code again after it was out of view for 2 s', () => {
    const reads = [
      ...createReads(0, 200, '862000000001'),
      ...createReads(2000, 2200, '862000000001'),
    ];

    expect(runReads(reads)).toEqual(['0 accept 862000000001', '2000 accept 862000000001']);
  });

  it('scans every label when a new one is in view for 0.8 s every 1.6 s', () => {
    const reads = [0, 1, 2, 3].flatMap((index) =>
      createReads(index * 1600, index * 1600 + 801, `A${index}`),
    );

    expect(runReads(reads)).toEqual([
      '0 accept A0',
      '1600 accept A1',
      '3200 accept A2',
      '4800 accept A3',
    ]);
  });

  it('accepts a waiting code as soon as the window ends', () => {
    const reads = [...createReads(0, 200, 'A1'), ...createReads(300, 3000, 'B2')];

    expect(runReads(reads)).toEqual(['0 accept A1', '1500 accept B2']);
  });

  it('accepts the next code only after the previous label was out of view for 0.5 s', () => {
    const reads = [...createReads(0, 3001, 'A1'), ...createReads(3100, 5000, 'B2')];

    expect(runReads(reads)).toEqual(['0 accept A1', '3500 accept B2']);
  });

  it("offers a label's second code after it was seen alone for 1.5 s", () => {
    const reads = [...createReads(0, 1000, 'A1', 'B2'), ...createReads(1000, 6000, 'B2')];

    expect(runReads(reads)).toEqual(['0 accept A1', '2600 offer B2']);
  });

  it('does not rescan the accepted code while only the second code was in view', () => {
    const reads = [
      ...createReads(0, 1000, 'A1', 'B2'),
      ...createReads(1000, 2400, 'B2'),
      ...createReads(2400, 4000, 'A1'),
    ];

    expect(runReads(reads)).toEqual(['0 accept A1']);
  });

  it('offers the next tracking code when both labels carry the same sorting code', () => {
    const reads = [...createReads(0, 1000, 'A1', 'HUB7'), ...createReads(1600, 5000, 'HUB7', 'B2')];

    expect(runReads(reads)).toEqual(['0 accept A1', '3400 offer B2']);
  });

  it('ignores the previous label until it has been out of view for 1.5 s', () => {
    const reads = [
      ...createReads(0, 2001, 'A1'),
      ...createReads(2600, 2800, 'B2'),
      ...createReads(3000, 8000, 'A1'),
    ];

    expect(runReads(reads)).toEqual(['0 accept A1', '2600 accept B2']);
  });

  it('treats spellings of one code as one code', () => {
    const reads = [...createReads(0, 2000, ']C1ab\u001d12'), ...createReads(2600, 5000, 'AB12')];

    expect(runReads(reads)).toEqual(['0 accept ab12']);
  });

  it('does not scan a code that the packer has just typed or confirmed', () => {
    const reader = new LabelReader();
    reader.accept(EAN_13, { now: 0, commandType: 'new_packing' });

    expect(runReads(createReads(200, 5000, EAN_13), { reader, openScanCode: EAN_13 })).toEqual([]);
  });
});

describe('a stalled JavaScript thread', () => {
  function runHeartbeats(reader: LabelReader, start: number, end: number) {
    for (let now = start; now <= end; now += 200) reader.recordHeartbeat(now);
  }

  /** Returns a reader that scanned `A1` at 0 and had its last heartbeat at `stalledAt`. */
  function createStalledReader(stalledAt = 0) {
    const reader = new LabelReader();
    runReads([[0, 'A1']], { reader });
    runHeartbeats(reader, 0, stalledAt);
    return reader;
  }

  it('does not scan a label again whose read arrives before the late heartbeat', () => {
    const reader = createStalledReader();

    expect(runReads([[5000, 'A1']], { reader })).toEqual([]);
  });

  it('does not scan a label again whose read arrives after the late heartbeat', () => {
    const reader = createStalledReader();
    runHeartbeats(reader, 5000, 5400);

    expect(runReads([[5500, 'A1']], { reader })).toEqual([]);
  });

  it('scans a label again that had left before the stall', () => {
    const reader = createStalledReader(2000);

    expect(runReads([[5000, 'A1']], { reader })).toEqual(['5000 accept A1']);
  });

  it('scans the next label after the stall', () => {
    const reader = createStalledReader();

    expect(runReads(createReads(5000, 5800, 'B2'), { reader })).toEqual(['5400 accept B2']);
  });

  it('does not take a pause for a stall', () => {
    const reader = createStalledReader(2000);
    reader.pause(2000);
    runHeartbeats(reader, 30_000, 30_200);

    expect(runReads([[60_000, 'A1']], { reader })).toEqual(['60000 accept A1']);
  });
});

describe('reopening Scan', () => {
  function createReopenedReader(pausedAt: number) {
    const reader = new LabelReader();
    runReads(createReads(0, 1000, 'A1'), { reader });
    reader.pause(pausedAt);
    reader.resume(60_000);
    return reader;
  }

  it('does not scan a label that is still in view', () => {
    const reader = createReopenedReader(1000);

    expect(runReads(createReads(60_400, 65_000, 'A1'), { reader })).toEqual([]);
  });

  it('offers a label that is still in view when the command type has changed', () => {
    const reader = createReopenedReader(1000);

    expect(runReads(createReads(60_400, 65_000, 'A1'), { reader, commandType: 'refund' })).toEqual([
      '60400 offer A1',
    ]);
  });

  it('scans a label that had left the view before Scan closed', () => {
    const reader = createReopenedReader(5000);

    expect(runReads(createReads(60_400, 65_000, 'A1'), { reader })).toEqual(['60400 accept A1']);
  });

  it('ignores the check-in QR', () => {
    expect(runReads(createReads(0, 5000, 'packreel://check-in/K7M2Q9XA4B8C3D6E'))).toEqual([]);
  });
});

describe('stray barcodes', () => {
  it('scans the tracking code that follows a routing code by 100 ms', () => {
    const reads: Read[] = [
      [0, '42094043'],
      [100, '1Z5R89390357567127'],
    ];

    expect(runReads(reads)).toEqual(['0 offer 42094043', '100 accept 1Z5R89390357567127']);
  });

  it.each([EAN_13, 'https://example.com/a/1', '420940431234'])(
    'offers %s once while a tracking code is recording',
    (text) => {
      expect(runReads(createReads(0, 5000, text), { openScanCode: TRACKING_CODE })).toEqual([
        `0 offer ${text}`,
      ]);
    },
  );

  it('scans an EAN-13 when nothing is recording', () => {
    expect(runReads(createReads(0, 5000, EAN_13))).toEqual(['0 accept 4006381333931']);
  });

  it('scans an EAN-13 while another EAN-13 is recording', () => {
    expect(runReads([[0, EAN_13]], { openScanCode: '0036000291452' })).toEqual([
      '0 accept 4006381333931',
    ]);
  });

  it('scans a GS1 code that starts with a routing code', () => {
    expect(runReads([[0, ']C142078745\u001d9400111206206406260787']])).toEqual([
      '0 accept 420787459400111206206406260787',
    ]);
  });

  it('scans consecutive labels that carry the same URL', () => {
    const url = 'https://example.com/a/1';
    const reads = [...createReads(0, 2000, 'A1', url), ...createReads(2400, 4000, 'B2', url)];

    expect(runReads(reads)).toEqual(['0 accept A1', '2400 accept B2']);
  });
});

describe('oversized codes', () => {
  const oversizedCode = '7'.repeat(65);

  it('refuses one once', () => {
    expect(runReads(createReads(0, 5000, oversizedCode))).toEqual([`600 refuse ${oversizedCode}`]);
  });

  it('ignores one that is printed beside a tracking code', () => {
    expect(runReads(createReads(0, 5000, oversizedCode, 'A1'))).toEqual(['200 accept A1']);
  });
});

describe('properties', () => {
  function generateReads(maxGapMs: number, ...texts: string[]) {
    const step = fc.tuple(fc.integer({ min: 0, max: maxGapMs }), fc.constantFrom(...texts));
    return fc.array(step, { minLength: 1, maxLength: 80, size: 'max' }).map((steps) => {
      let now = 0;
      return steps.map(([gapMs, text]): Read => [(now += gapMs), text]);
    });
  }

  const getAcceptTimes = (decisions: string[]) =>
    decisions.filter((decision) => decision.includes('accept')).map((text) => parseInt(text, 10));

  it('accepts at most one read per 1.5 s', () => {
    fc.assert(
      fc.property(generateReads(2000, 'A1', 'B2', 'C3', '42094043'), (reads) => {
        const times = getAcceptTimes(runReads(reads));
        return times.slice(1).every((time, index) => time - times[index]! >= 1500);
      }),
      { seed: 1 },
    );
  });

  it('scans a code exactly once while its reads are less than 1.5 s apart', () => {
    fc.assert(
      fc.property(generateReads(1499, 'A1'), (reads) => runReads(reads).length === 1),
      { seed: 1 },
    );
  });

  it('accepts the same reads with and without stray barcodes between them', () => {
    fc.assert(
      fc.property(generateReads(900, 'A1', 'B2', 'C3', 'www.example.com'), (reads) => {
        const withoutStrays = reads.filter(([, text]) => text !== 'www.example.com');
        expect(getAcceptTimes(runReads(reads))).toEqual(getAcceptTimes(runReads(withoutStrays)));
      }),
      { seed: 1 },
    );
  });
});
