import type { ReactNode } from 'react';

export function PlacesPage(): ReactNode {
  return null;
}
