import type { ListenerSetup } from '@/store/types';

import { pairingReceived, workstationReceived } from './pairingSlice';

export const startPairingListeners: ListenerSetup = ({ socket, dispatch }) => [
  socket.on('pairing', ({ pairing }) => dispatch(pairingReceived(pairing))),
  socket.on('workstation', (workstation) => dispatch(workstationReceived(workstation))),
];
