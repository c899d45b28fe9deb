import { Toaster } from 'burnt/web';
import { typeStyle, useColours } from '../ui/theme';
import type * as Native from './ToastHost';

export const ToastHost: typeof Native.ToastHost = () => {
  const colours = useColours();
  const { fontFamily, fontSize } = typeStyle('body', 1.4);
  const look = { fontFamily, fontSize, gap: 12, color: colours.ground, background: colours.text, border: 'none' };
  // As on a phone, a tap goes through to the header beneath.
  return <Toaster position="top-center" toastOptions={{ style: { ...look, pointerEvents: 'none' } }} />;
};
