import type { Workstation } from '@/api/types';

export type WorkstationState = 'archived' | 'revoked' | 'offline' | 'recording' | 'idle' | 'fault';

/** An offline workstation's last fault and recording are out of date, so they don't count. */
export function getWorkstationState(workstation: Workstation): WorkstationState {
  if (workstation.isArchived) return 'archived';
  if (workstation.isRevoked) return 'revoked';
  if (!workstation.online) return 'offline';
  if (workstation.fault) return 'fault';
  return workstation.recording ? 'recording' : 'idle';
}
