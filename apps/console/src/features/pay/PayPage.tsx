import type { ReactNode } from 'react';

export function PayPage(): ReactNode {
  return null;
}
