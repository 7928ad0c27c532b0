import type { Account, Schemas, Workstation } from '@/api/types';

import { signOut } from '../../auth';
import { createPageClient } from '../../http';
import type { Installation } from '../settings';

export interface SetupSession {
  /** The supervisor's token. It stays in memory, and set-up ends its session. */
  token: string;
  account: Account;
  workstations: Workstation[];
  pcClockErrorMs: number;
}

export type WorkstationChoice = { name: string } | { workstationId: string };

export async function fetchSetupSession(token: string): Promise<SetupSession> {
  const client = createPageClient(token);
  const { items } = (await client.get<Schemas['WorkstationList']>('/workstations')).data;
  const { account, serverTime } = (await client.get<Schemas['Session']>('/session')).data;
  return {
    token,
    account,
    workstations: items.filter(({ isArchived }) => !isArchived),
    pcClockErrorMs: Date.parse(serverTime) - Date.now(),
  };
}

/** Creates a workstation or replaces the token of an existing one, then signs the supervisor out. */
export async function claimWorkstation(
  session: SetupSession,
  choice: WorkstationChoice,
): Promise<Installation> {
  const client = createPageClient(session.token);
  const { data } = await ('name' in choice
    ? client.post<Schemas['WorkstationCredentials']>('/workstations', choice)
    : client.post<Schemas['WorkstationCredentials']>(
        `/workstations/${choice.workstationId}/token`,
      ));
  await signOut(session.token);
  return { ...data, account: session.account };
}
