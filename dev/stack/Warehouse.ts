import type { AxiosInstance } from 'axios';
import { randomUUID } from 'node:crypto';
import { Agent } from 'node:http';

import { createHttpClient } from '@/api/httpClient';
import type { Pairing, Role, ScanEvent, Schemas } from '@/api/types';

export type Login = Schemas['LoginRequest'] & { role: Role; account: string };
export type Logins = Record<Role, Login>;
export type WorkstationCredentials = Schemas['WorkstationCredentials'];

export function createLogins(domain: string): Logins {
  const shared = { password: 'packreel-test', account: 'Lotus Fulfilment' };
  return {
    packer: { ...shared, email: `linh@${domain}`, role: 'packer' },
    supervisor: { ...shared, email: `mai@${domain}`, role: 'supervisor' },
  };
}

export function createApiClient(url: string, token: string | null = null): AxiosInstance {
  const client = createHttpClient({
    baseUrl: url,
    getToken: () => token,
    onUnauthorized: () => {},
  });
  // A test that blocks the event loop misses the server closing an idle connection, then reuses it.
  client.defaults.httpAgent = new Agent({ keepAlive: false });
  return client;
}

/** A signed-in user who calls the API directly, as one device. */
export class ApiUser {
  readonly deviceId = randomUUID();
  readonly http: AxiosInstance;
  pairing: Pairing | null = null;

  private constructor(
    private readonly url: string,
    readonly token: string,
  ) {
    this.http = createApiClient(url, token);
  }

  static async signIn(url: string, { email, password }: Schemas['LoginRequest']): Promise<ApiUser> {
    const { data } = await createApiClient(url).post<Schemas['LoginResponse']>('/auth/login', {
      email,
      password,
    });
    return new ApiUser(url, data.token);
  }

  async getSession(): Promise<Schemas['Session']> {
    return (await this.http.get('/session', { params: { deviceId: this.deviceId } })).data;
  }

  async pair(workstation: { token: string }): Promise<this> {
    const code = await createCheckInCode(this.url, workstation);
    const request = { code, deviceId: this.deviceId, deviceName: 'Galaxy A15' };
    this.pairing = (await this.http.post<Pairing>('/pairings', request)).data;
    return this;
  }

  async createScan(code: string, fields?: Partial<Schemas['ScanRequest']>): Promise<ScanEvent> {
    const response = await this.http.post<ScanEvent>('/scans', {
      eventId: randomUUID(),
      deviceId: this.deviceId,
      workstationId: this.pairing?.workstationId,
      code,
      commandType: 'new_packing',
      ...fields,
    });
    return response.data;
  }

  async stopScan(scanId: string): Promise<ScanEvent> {
    return (await this.http.post(`/scans/${scanId}/stop`, { deviceId: this.deviceId })).data;
  }

  async getScan(scanId: string): Promise<Schemas['ScanDetail']> {
    return (await this.http.get(`/scans/${scanId}`)).data;
  }

  async listScans(params?: Schemas['ScanPageQuery']): Promise<ScanEvent[]> {
    return (await this.http.get<Schemas['ScanPage']>('/scans', { params })).data.items;
  }
}

export async function createCheckInCode(
  url: string,
  workstation: { token: string },
): Promise<string> {
  const http = createApiClient(url, workstation.token);
  return (await http.post<Schemas['CheckInCode']>('/check-in-codes')).data.code;
}

/** One account on a running server. */
export class Warehouse {
  private constructor(
    readonly url: string,
    readonly logins: Logins,
    readonly supervisor: ApiUser,
  ) {}

  static async connect(url: string, logins: Logins): Promise<Warehouse> {
    return new Warehouse(url, logins, await ApiUser.signIn(url, logins.supervisor));
  }

  /** Starts a new session, on a new device. */
  signIn(role: Role): Promise<ApiUser> {
    return ApiUser.signIn(this.url, this.logins[role]);
  }

  async createWorkstation(name = 'Packing desk 3'): Promise<WorkstationCredentials> {
    return (await this.supervisor.http.post('/workstations', { name })).data;
  }
}
