/** `npm run dev:recorder`: a FakeRecorder on the dev server, for a laptop without a camera. */
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import type { Schemas } from '@/api/types';

import logins from '../logins.json';
import { ApiUser, type WorkstationCredentials } from '../stack/Warehouse';
import { FakeRecorder } from './FakeRecorder';

const API_URL = 'http://localhost:8000';
const WORKSTATION_NAME = 'Fake recorder';

async function claimWorkstation(): Promise<WorkstationCredentials> {
  const login = logins.find(({ role }) => role === 'supervisor');
  if (!login) throw new Error('dev/logins.json has no supervisor');
  const { http } = await ApiUser.signIn(API_URL, login);
  const { items } = (await http.get<Schemas['WorkstationList']>('/workstations')).data;
  const existing = items.find(({ name, isArchived }) => name === WORKSTATION_NAME && !isArchived);
  const response = await (existing
    ? http.post(`/workstations/${existing.id}/token`)
    : http.post('/workstations', { name: WORKSTATION_NAME }));
  return response.data;
}

async function startFakeRecorder(): Promise<void> {
  const { values } = parseArgs({
    options: { silent: { type: 'boolean' }, 'delay-ms': { type: 'string', default: '300' } },
  });
  const recorder = await new FakeRecorder(API_URL, await claimWorkstation(), {
    isSilent: values.silent,
    acknowledgementDelayMs: Number(values['delay-ms']),
  }).connect();

  console.log('Type a code to scan it on the desktop, or press Enter for a new check-in code.');
  console.log(`Check-in code: ${await recorder.createCheckInCode()}`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) await recorder.scanCode(line);
    else console.log(`Check-in code: ${await recorder.createCheckInCode()}`);
  }
  recorder.disconnect();
}

startFakeRecorder().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
