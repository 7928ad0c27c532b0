import { AxiosError, create } from 'axios';
import MockAdapter from 'axios-mock-adapter';

import type { Account, Pairing, ScanEvent, Schemas, User } from '@/api/types';
import type { Services } from '@/services/types';
import type { Transport } from '@/store';
import { createDocuments } from '@/store/documents';

import { FakeSocket } from './FakeSocket';
import { buildAccount, buildPairing, buildScan, buildUser } from './fixtures';

export const VALID_PASSWORD = 'correct-password';
export const VALID_CHECK_IN_CODE = 'K7M2Q9XA4B8C3D6E';

interface ReceivedCommand {
  channel: 'socket' | 'http';
  type: 'scan' | 'stop';
  eventId: string;
  commandAgeMs?: number;
  code?: string;
  commandType?: ScanEvent['commandType'];
}

/**
 * An in-memory server for the store's transport. It stores commands but applies none of the real
 * server's rules: a test decides each outcome with `nextScanFields` and `updateScan`, and adds or
 * replaces routes through `http` and `socket.handlers`.
 */
export class FakeServer {
  user: User = buildUser();
  account: Account = buildAccount();
  pairing: Pairing | null = buildPairing();
  todayCounts: Schemas['CommandTypeCount'][] = [];
  /** The server's clock minus the phone's. */
  clockOffsetMs = 0;
  /** Applied to the next scan that is stored. */
  nextScanFields: Partial<ScanEvent> = {};
  /** Oldest first. */
  readonly scans: ScanEvent[] = [];
  /** Includes retries. */
  readonly commands: ReceivedCommand[] = [];
  readonly http = new MockAdapter(create());
  readonly socket = new FakeSocket();
  private isReachable = true;

  readonly transport: Transport = {
    createSocket: (options) => this.socket.attach(options),
    httpAdapter: (config) =>
      this.isReachable
        ? this.http.adapter()(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  };

  constructor() {
    this.addSessionRoutes();
    this.addScanRoutes();
  }

  /** Stores what a sign-in leaves on the phone, so that the next store starts signed in. */
  async persistSession(services: Services): Promise<void> {
    const { user, account, pairing } = this;
    await services.tokenStorage.setToken(`token-${user.id}`);
    await createDocuments(services).session.save({ user, account, pairing, clockOffsetMs: 0 });
  }

  setReachable(isReachable: boolean): void {
    this.isReachable = isReachable;
    this.socket.setReachable(isReachable);
  }

  /** Stores a scan made elsewhere, and emits `scan`. */
  addScan(fields: Partial<ScanEvent>): ScanEvent {
    const scan = buildScan({ createdAt: this.getTime(), ...fields });
    this.scans.push(scan);
    this.socket.emit('scan', scan);
    return scan;
  }

  /** Changes the latest scan of `code`, and emits `status`. */
  updateScan(code: string, fields: Partial<ScanEvent>): ScanEvent {
    return this.replaceScan(
      this.scans.findLastIndex((scan) => scan.code === code),
      fields,
    );
  }

  updateWorkstation(fields: Partial<Pairing['workstation']>): void {
    const pairing = this.pairing!;
    const updatedAt = getLaterTimestamp(pairing.workstation.updatedAt);
    const workstation = { ...pairing.workstation, ...fields, updatedAt };
    this.pairing = { ...pairing, workstation };
    this.socket.emit('workstation', workstation);
  }

  /** Stores `command` once, however often it is received. */
  receiveCommand(command: ReceivedCommand): ScanEvent {
    this.commands.push(command);
    const { type, eventId, code, commandType, commandAgeMs } = command;
    const index = this.scans.findIndex(({ id }) => id === eventId);
    if (type === 'stop') {
      const status =
        this.scans[index]?.status === 'recording' ? { status: 'stopped' as const } : {};
      return this.replaceScan(index, { ...status, stoppedAt: this.getTime(commandAgeMs) });
    }
    if (index >= 0) return this.scans[index]!;
    const { nextScanFields } = this;
    this.nextScanFields = {};
    return this.addScan({
      id: eventId,
      code,
      commandType,
      userId: this.user.id,
      userName: this.user.displayName,
      createdAt: this.getTime(commandAgeMs),
      receivedAt: this.getTime(),
      ...nextScanFields,
    });
  }

  private getTime(ageMs = 0): string {
    return new Date(Date.now() + this.clockOffsetMs - ageMs).toISOString();
  }

  private replaceScan(index: number, fields: Partial<ScanEvent>): ScanEvent {
    const current = this.scans[index];
    if (!current) throw new Error('FakeServer has no such scan');
    const scan = { ...current, ...fields, updatedAt: getLaterTimestamp(current.updatedAt) };
    this.scans[index] = scan;
    const { id: eventId, status, videoDurationSec, failureReason: error } = scan;
    this.socket.emit('status', { eventId, status, videoDurationSec, error, scan });
    return scan;
  }

  private addSessionRoutes(): void {
    const { http } = this;
    http
      .onPost('/auth/login')
      .reply(({ data }) =>
        JSON.parse(data).password === VALID_PASSWORD
          ? [200, { token: `token-${this.user.id}`, user: this.user }]
          : [401, { code: 'invalid_credentials', message: 'email or password is wrong' }],
      );
    http.onPost('/auth/logout').reply(({ data }) => {
      if (JSON.parse(data).deviceId) this.pairing = null;
      return [204, ''];
    });
    http.onGet('/session').reply(() => {
      const { user, account, pairing } = this;
      return [200, { user, account, pairing, serverTime: this.getTime() }];
    });
    http.onPatch('/me').reply(({ data }) => {
      this.user = { ...this.user, ...JSON.parse(data) };
      return [200, this.user];
    });
    http.onPost('/pairings').reply(({ data }) => {
      if (JSON.parse(data).code !== VALID_CHECK_IN_CODE) {
        return [
          410,
          { code: 'check_in_code_expired', message: 'code is invalid, used or expired' },
        ];
      }
      this.pairing = buildPairing();
      return [201, this.pairing];
    });
    http.onDelete(/^\/pairings\/[^/]+$/).reply(({ url }) => {
      if (url === `/pairings/${this.pairing?.id}`) this.pairing = null;
      return [204, ''];
    });
  }

  private addScanRoutes(): void {
    const { http } = this;
    this.socket.handlers.command = (command) =>
      this.receiveCommand({ ...command, channel: 'socket' });
    http
      .onPost('/scans')
      .reply(({ data }) => [
        201,
        this.receiveCommand({ ...JSON.parse(data), type: 'scan', channel: 'http' }),
      ]);
    http.onPost(/^\/scans\/[^/]+\/stop$/).reply(({ url, data }) => {
      const eventId = url!.split('/')[2];
      return [
        200,
        this.receiveCommand({ ...JSON.parse(data), eventId, type: 'stop', channel: 'http' }),
      ];
    });
    http.onPost('/scans/lookup').reply(({ data }) => {
      const { eventIds } = JSON.parse(data);
      return [200, { items: this.scans.filter(({ id }) => eventIds.includes(id)) }];
    });
    http.onGet(/^\/workstations\/[^/]+\/activity$/).reply(({ url }) => {
      const recentScans = this.scans
        .filter((scan) => !scan.isDeleted && url!.includes(`/${scan.workstationId}/`))
        .slice(-50)
        .reverse();
      return [200, { recentScans, todayCounts: this.todayCounts, serverTime: this.getTime() }];
    });
  }
}

function getLaterTimestamp(timestamp: string): string {
  return new Date(Date.parse(timestamp) + 1).toISOString();
}
