import type { ReactNode } from 'react';

/** A phone draws its own toasts. */
export function ToastHost(): ReactNode {
  return null;
}
