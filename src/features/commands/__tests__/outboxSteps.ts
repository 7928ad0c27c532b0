import { advanceTime, type Phone, startPhone } from '@/testing/startPhone';

import { submitScan } from '../commandThunks';
import { selectOutboxScans } from '../selectors';

export const scanCode = ({ store }: Phone, code: string) =>
  store.dispatch(submitScan(code, 'new_packing'));
export const getOutbox = ({ store }: Phone) =>
  selectOutboxScans(store.getState()).map(({ code, status }) => `${code} ${status}`);
export const getStoredCodes = ({ server }: Phone) => server.scans.map(({ code }) => code);
export const getCommands = ({ server }: Phone) =>
  server.commands.map(({ channel, type }) => `${channel} ${type}`);
export const neverResolve = () => new Promise<never>(() => {});

export async function startOfflinePhone() {
  const phone = await startPhone();
  phone.server.setReachable(false);
  return phone;
}

export async function reconnect({ server }: Phone) {
  server.setReachable(true);
  await advanceTime();
}
