export { HomeScreen as default } from '@/features/commands/HomeScreen';
