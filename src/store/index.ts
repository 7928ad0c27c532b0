export { type AppStore, createStore, type Transport } from './createStore';
export type * from './types';
