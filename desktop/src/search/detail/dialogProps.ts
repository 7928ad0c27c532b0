import type { PlayableScan } from '@/core/videoAvailability';

export interface VideoDialogProps {
  scan: PlayableScan;
  onClose: () => void;
}
