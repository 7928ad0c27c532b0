import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { selectWorkstation } from '@/features/pairing/pairingSlice';

import { FakeRecorder } from '../../dev/recorder/FakeRecorder';
import { waitUntil } from '../../dev/stack/waitUntil';
import {
  createCheckInCode,
  type Warehouse,
  type WorkstationCredentials,
} from '../../dev/stack/Warehouse';
import { ChromiumRecorder } from './ChromiumRecorder';
import { Packer } from './Packer';
import { Phone } from './Phone';
import { Random } from './Random';
import { TcpProxy } from './TcpProxy';

const SCAN_INTERVAL_MS = 400;
/** For the stations that upload, since a recorder sends one video at a time. */
const UPLOADER_SCAN_INTERVAL_MS = 2000;

/** A workstation with its packer. The phone and the recorder each have a link of their own. */
export interface Station {
  credentials: WorkstationCredentials;
  packer: Packer;
  phone: Phone;
  phoneLink: TcpProxy;
  recorder: FakeRecorder | ChromiumRecorder;
  recorderLink: TcpProxy;
}

interface StationOptions {
  warehouse: Warehouse;
  directory: string;
  seed: number;
  stationCount: number;
}

/** The first station has the real recorder, and the others a FakeRecorder. */
export function startStations(options: StationOptions): Promise<Station[]> {
  return Promise.all(
    Array.from({ length: options.stationCount }, (_, index) => startStation(options, index)),
  );
}

async function startStation(
  { warehouse, directory, seed }: StationOptions,
  index: number,
): Promise<Station> {
  const credentials = await warehouse.createWorkstation(`Desk ${index}`);
  const phoneLink = await TcpProxy.start(warehouse.url);
  const recorderLink = await TcpProxy.start(warehouse.url);

  let recorder: Station['recorder'];
  if (index === 0) {
    const { account } = await warehouse.supervisor.getSession();
    const location = { apiUrl: recorderLink.url, directory };
    recorder = new ChromiumRecorder(location, { ...credentials, account });
    await recorder.start();
  } else {
    // The server runs ffprobe and ffmpeg for each upload, so only one fake recorder uploads.
    const options = index === 1 ? { video: createVideo(path.join(directory, 'clip.mp4')) } : {};
    recorder = await new FakeRecorder(recorderLink.url, credentials, options).connect();
  }

  const phone = new Phone(phoneLink.url);
  await phone.pair(warehouse.logins.packer, await createCheckInCode(warehouse.url, credentials));
  await waitUntil(`the phone shows Desk ${index} as online`, () =>
    Boolean(selectWorkstation(phone.state)?.online),
  );
  const packer = new Packer(phone, new Random(`${seed}:packer:${index}`), {
    codePrefix: `DESK${index}`,
    meanIntervalMs: index <= 1 ? UPLOADER_SCAN_INTERVAL_MS : SCAN_INTERVAL_MS,
  });
  return { credentials, packer, phone, phoneLink, recorder, recorderLink };
}

function createVideo(videoPath: string): Buffer {
  const input = ['-f', 'lavfi', '-i', 'testsrc=size=320x180:rate=15:duration=1'];
  execFileSync('ffmpeg', ['-v', 'error', ...input, '-pix_fmt', 'yuv420p', videoPath]);
  return readFileSync(videoPath);
}
