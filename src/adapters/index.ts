// Imports no native module, so that every entry point can load it. The production implementations are in ./device.
export { AdaptersProvider, useAdapters } from './AdaptersProvider';
export type * from './types';
