import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';

import type { VideoAvailability } from '@/core/videoAvailability';

export const VIDEO_ICONS: Record<VideoAvailability, LucideIcon> = {
  not_started: Clock,
  recording: Video,
  saving: Video,
  uploading: CloudUpload,
  available: Play,
  rejected: VideoOff,
  deleted: Trash,
  failed: VideoOff,
};
