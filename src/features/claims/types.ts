import type { PlayableScan } from '@/core/videoAvailability';

/** The props of a sheet's content, which is mounted when the sheet opens. */
export interface VideoFormProps {
  scan: PlayableScan;
  /** A stable function. */
  onClose: () => void;
}
