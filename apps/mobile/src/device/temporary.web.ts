import type * as Native from './temporary';

export const discardTemporary: typeof Native.discardTemporary = (uri) => URL.revokeObjectURL(uri);
