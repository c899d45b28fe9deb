import type * as Native from './server-address';

export const builtInServer: typeof Native.builtInServer = window.location.origin;
