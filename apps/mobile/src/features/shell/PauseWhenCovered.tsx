import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { InSight } from '../../phone/context';

/** A navigator's `screenLayout`. */
export function pauseWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <PauseWhenCovered>{children}</PauseWhenCovered>;
}

function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  return <InSight value={useIsFocused()}>{children}</InSight>;
}
