export { CheckInScreen as default } from '@/features/pairing/CheckInScreen';
