import type { CommandType, Schemas } from '@/api/types';

import type { CameraSettings } from './capture/Camera';
import type { Observable } from './Observable';
import { createStoredValue } from './storedValue';

/** What set-up leaves on the PC. The workstation and account are kept for starting offline. */
export type Installation = Schemas['RecorderSession'] & { token: string };

export interface Settings {
  installation: Observable<Installation | null>;
  /** Server time minus the PC's clock, as last measured. */
  pcClockErrorMs: Observable<number>;
  camera: Observable<CameraSettings>;
  /** Applies to scans made on this PC. */
  commandType: Observable<CommandType>;
  isSoundOn: Observable<boolean>;
}

export function loadSettings(): Settings {
  return {
    installation: createStoredValue<Installation | null>('installation', null),
    pcClockErrorMs: createStoredValue('pcClockErrorMs', 0),
    camera: createStoredValue<CameraSettings>('camera', { deviceId: null, quality: '720p' }),
    commandType: createStoredValue<CommandType>('commandType', 'new_packing'),
    isSoundOn: createStoredValue('isSoundOn', true),
  };
}
