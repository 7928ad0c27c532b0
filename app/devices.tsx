export { DevicesScreen as default } from '@/features/pairing/DevicesScreen';
