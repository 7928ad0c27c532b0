import type { Pairing, Workstation } from '@/api/types';

interface PairingGroup {
  workstation: Workstation;
  pairings: Pairing[];
}

/** Groups `pairings` in order of workstation name, with "Desk 2" before "Desk 10". */
export function groupByWorkstation(pairings: Pairing[]): PairingGroup[] {
  const workstations = new Map(pairings.map(({ workstation }) => [workstation.id, workstation]));
  return [...workstations.values()]
    .sort((a, b) => a.name.localeCompare(b.name, undefined, { numeric: true }))
    .map((workstation) => ({
      workstation,
      pairings: pairings.filter((pairing) => pairing.workstationId === workstation.id),
    }));
}
