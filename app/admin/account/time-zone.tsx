export { TimeZoneScreen as default } from '@/features/admin/account/TimeZoneScreen';
