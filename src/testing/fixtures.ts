import type { Account, Pairing, ScanEvent, User, Workstation } from '@/api/types';

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: 'account-1',
    name: 'Saigon Fulfillment',
    timeZone: 'Asia/Ho_Chi_Minh',
    duplicateWindowDays: 30,
    maxClipLengthSec: 600,
    retentionDays: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    accountId: 'account-1',
    email: 'linh@example.com',
    displayName: 'Linh Tran',
    role: 'packer',
    language: null,
    isActive: true,
    mustChangePassword: false,
    ...overrides,
  };
}

export function buildWorkstation(overrides: Partial<Workstation> = {}): Workstation {
  return {
    id: 'workstation-1',
    accountId: 'account-1',
    name: 'Packing desk 3',
    online: true,
    lastSeenAt: null,
    recording: false,
    fault: null,
    pendingUploadCount: 0,
    isRevoked: false,
    isArchived: false,
    checkedInUsers: [{ id: 'user-1', displayName: 'Linh Tran' }],
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function buildPairing(overrides: Partial<Pairing> = {}): Pairing {
  const workstation = overrides.workstation ?? buildWorkstation();
  return {
    id: 'pairing-1',
    userId: 'user-1',
    userName: 'Linh Tran',
    deviceId: 'device-1',
    deviceName: 'Test phone',
    workstationId: workstation.id,
    workstation,
    createdAt: new Date().toISOString(),
    active: true,
    ...overrides,
  };
}

export function buildScan(overrides: Partial<ScanEvent> = {}): ScanEvent {
  const createdAt = overrides.createdAt ?? new Date().toISOString();
  return {
    id: 'scan-1',
    accountId: 'account-1',
    workstationId: 'workstation-1',
    workstationName: 'Packing desk 3',
    userId: 'user-1',
    userName: 'Linh Tran',
    source: 'mobile',
    code: 'SPXVN048213577301',
    commandType: 'new_packing',
    isDuplicate: false,
    firstSeenEventId: null,
    firstSeen: null,
    isPackingMissing: false,
    status: 'pending',
    failureReason: null,
    videoDurationSec: null,
    isPartial: false,
    videoState: 'none',
    thumbnailUrl: null,
    isDeleted: false,
    createdAt,
    receivedAt: createdAt,
    stoppedAt: null,
    updatedAt: createdAt,
    ...overrides,
  };
}
