import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';

export interface OverlaySettings {
  workstationName: string;
  /** Undefined selects the PC's zone. */
  timeZone: string | undefined;
  /** Server time minus local time. */
  clockOffsetMs: number;
}

/** The date is the same in every language, because a marketplace's agent has to read it. */
export function formatOverlayText(settings: OverlaySettings, localTime: number): string {
  const time = new TZDate(localTime + settings.clockOffsetMs, settings.timeZone);
  return `${settings.workstationName} · ${format(time, 'yyyy-MM-dd HH:mm:ss xxx')}`;
}
