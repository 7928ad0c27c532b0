import { foldSearchText } from '../foldSearchText';
import type { TimeZoneOption } from './accountApi';

/** Turns `Asia/Ho_Chi_Minh` into `Ho Chi Minh`. */
export function getCityName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

function parseOffsetMinutes(utcOffset: string): number {
  const minutes = Number(utcOffset.slice(1, 3)) * 60 + Number(utcOffset.slice(4));
  return utcOffset.startsWith('-') ? -minutes : minutes;
}

/** Matches by name or offset, and lists `currentName` first, then the zones nearest to it in time. */
export function searchTimeZones(
  options: TimeZoneOption[],
  searchText: string,
  currentName: string,
): TimeZoneOption[] {
  const currentOffset = options.find(({ name }) => name === currentName)?.utcOffset ?? '+00:00';
  const getDistance = ({ name, utcOffset }: TimeZoneOption): number =>
    name === currentName
      ? -1
      : Math.abs(parseOffsetMinutes(utcOffset) - parseOffsetMinutes(currentOffset));
  // People type "+7" for "+07:00".
  const searchKey = foldSearchText(searchText).replace(
    /([+-])([1-9])\b/,
    (_match, sign, hour) => `${sign}0${hour}`,
  );
  return options
    .filter(({ name, utcOffset }) => foldSearchText(`${name} UTC${utcOffset}`).includes(searchKey))
    .sort((first, second) => getDistance(first) - getDistance(second));
}
