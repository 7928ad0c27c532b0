export { FindOrderScreen as default } from '@/features/orders/FindOrderScreen';
