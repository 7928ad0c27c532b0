export { NewWorkstationScreen as default } from '@/features/admin/workstations/NewWorkstationScreen';
