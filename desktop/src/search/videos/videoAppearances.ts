import { Check, Clock, CloudUpload, Trash, Video, VideoOff, type LucideIcon } from 'lucide-react';

import type { VideoAvailability } from '@/core/videoAvailability';

import type { Tone } from '../../ui/Badge';

export const VIDEO_APPEARANCES: Record<VideoAvailability, { icon: LucideIcon; tone: Tone }> = {
  not_started: { icon: Clock, tone: 'neutral' },
  recording: { icon: Video, tone: 'error' },
  saving: { icon: Video, tone: 'neutral' },
  uploading: { icon: CloudUpload, tone: 'warning' },
  available: { icon: Check, tone: 'success' },
  rejected: { icon: VideoOff, tone: 'error' },
  deleted: { icon: Trash, tone: 'neutral' },
  failed: { icon: VideoOff, tone: 'error' },
};
