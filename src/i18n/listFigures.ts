import type { Summary } from '../api/types';
import { getVideoPercentage } from '../core/summary';
import { formatDuration } from './formatDuration';

interface Figure {
  name: 'parcels' | 'withVideo' | 'duplicates' | 'packingTime';
  value: string;
}

const NO_VALUE = '–';

/** Returns the four figures of the account, a workstation or a packer, formatted for display. */
export function listFigures(figures: Summary['totals']): Figure[] {
  const { parcelCount, duplicateCount, medianPackingSec } = figures;
  const percentage = getVideoPercentage(figures);
  return [
    { name: 'parcels', value: String(parcelCount) },
    { name: 'withVideo', value: percentage === null ? NO_VALUE : `${percentage}%` },
    { name: 'duplicates', value: String(duplicateCount) },
    {
      name: 'packingTime',
      value: medianPackingSec === null ? NO_VALUE : formatDuration(Math.round(medianPackingSec)),
    },
  ];
}
