export { WorkstationScreen as default } from '@/features/admin/workstations/WorkstationScreen';
