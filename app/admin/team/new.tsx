export { NewMemberScreen as default } from '@/features/admin/team/NewMemberScreen';
