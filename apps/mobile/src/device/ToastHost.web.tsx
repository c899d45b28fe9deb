import { Toaster } from 'burnt/web';
import { SPACE, TARGET, typeStyle, useColours } from '../ui/theme';
import type * as Native from './ToastHost';

/** Clear of the header and of the main action. */
const ABOVE_FOOTER = { bottom: `calc(${TARGET.main + SPACE.l + SPACE.xl}px + env(safe-area-inset-bottom))` };

export const ToastHost: typeof Native.ToastHost = () => {
  const colours = useColours();
  const { fontFamily, fontSize } = typeStyle('body', 1.4);
  const look = { fontFamily, fontSize, gap: 12, color: colours.ground, background: colours.text, border: 'none' };
  // As on a phone, a tap goes through to what is beneath.
  const style = { ...look, pointerEvents: 'none' } as const;
  return (
    <Toaster position="bottom-center" offset={ABOVE_FOOTER} mobileOffset={ABOVE_FOOTER} toastOptions={{ style }} />
  );
};
