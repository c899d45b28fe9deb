import { Toaster } from 'burnt/web';
import type * as Native from './ToastHost';

export const ToastHost: typeof Native.ToastHost = () => <Toaster position="top-center" theme="system" />;
