export { MemberScreen as default } from '@/features/admin/team/MemberScreen';
