export { ServicesProvider, useServices } from './ServicesContext';
export type * from './types';
