import type { components } from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type CommandType = Schemas['CommandType'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Download = Schemas['Download'];
export type Export = Schemas['Export'];
export type FailureReason = Schemas['FailureReason'];
export type Language = Schemas['Language'];
export type Pairing = Schemas['Pairing'];
export type RecorderCommand = Schemas['RecorderCommand'];
export type Role = Schemas['Role'];
export type ScanDetail = Schemas['ScanDetail'];
export type ScanEvent = Schemas['ScanEvent'];
export type ScanFilter = Schemas['ScanFilter'];
export type ScanPage = Schemas['ScanPage'];
export type ScanStatus = Schemas['ScanStatus'];
export type ShareLink = Schemas['ShareLink'];
export type StorageUsage = Schemas['StorageUsage'];
export type Summary = Schemas['Summary'];
export type User = Schemas['User'];
export type Video = Schemas['Video'];
export type VideoState = Schemas['VideoState'];
export type Workstation = Schemas['Workstation'];
export type WorkstationFault = Schemas['WorkstationFault'];
