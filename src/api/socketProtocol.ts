import type { Account, RecorderCommand, ScanEvent, Schemas, User, Workstation } from './types';

type EmptyPayload = Record<string, never>;

/** The events that one kind of client receives, and the requests that it sends. */
export interface SocketProtocol {
  events: object;
  requests: Record<string, { payload: object; result: unknown }>;
}

export type PhoneProtocol = {
  events: {
    scan: ScanEvent;
    status: Schemas['StatusUpdate'];
    workstation: Workstation;
    account: Account;
    pairing: Schemas['PairingUpdate'];
    user: User;
    'live:answer': Schemas['LiveDescription'];
    'live:state': Schemas['LiveSession'];
  };
  requests: {
    command: { payload: Schemas['PhoneCommand']; result: ScanEvent };
    'orders:subscribe': { payload: EmptyPayload; result: null };
    'orders:unsubscribe': { payload: EmptyPayload; result: null };
    'live:start': { payload: Schemas['LiveDescription']; result: null };
    'live:state': { payload: Schemas['LiveStateReport']; result: Schemas['LiveSession'] };
  };
};

export type RecorderProtocol = {
  events: {
    command: RecorderCommand;
    workstation: Workstation;
    account: Account;
    'check-in:used': EmptyPayload;
    'live:start': Schemas['LiveOffer'];
    'live:state': Schemas['LiveSession'];
  };
  requests: {
    status: { payload: Schemas['StatusReport']; result: ScanEvent };
    scan: { payload: Schemas['DesktopScanRequest']; result: ScanEvent };
    'recorder:state': { payload: Schemas['RecorderState']; result: Schemas['RecorderSession'] };
    clock: { payload: EmptyPayload; result: Schemas['ServerClock'] };
    'live:answer': { payload: Schemas['LiveDescription']; result: null };
    'live:state': { payload: Schemas['LiveStateReport']; result: Schemas['LiveSession'] };
  };
};
