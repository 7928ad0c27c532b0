export { WorkstationsScreen as default } from '@/features/admin/workstations/WorkstationsScreen';
