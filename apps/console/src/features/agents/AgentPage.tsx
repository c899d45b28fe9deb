import type { ReactNode } from 'react';

export function AgentPage(): ReactNode {
  return null;
}
