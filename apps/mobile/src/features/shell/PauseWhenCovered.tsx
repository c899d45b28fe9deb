import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { Here, InSight, useHere } from '../../phone/context';
import { noteScreenDrawn } from '../../phone/first-screen';

/** A navigator's `screenLayout`. */
export function pauseWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <PauseWhenCovered>{children}</PauseWhenCovered>;
}

function PauseWhenCovered({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  // Pausing draws the covered screen once more, which can wait until the new one shows.
  const [wasFocused, setWasFocused] = useState(focused);
  useEffect(() => startTransition(() => setWasFocused(focused)), [focused]);
  useEffect(() => noteScreenDrawn(), []);
  const inSight = focused || wasFocused;
  const position = useHere();
  const [lastShown, setLastShown] = useState(position);
  if (inSight && lastShown !== position) setLastShown(position);
  return (
    <InSight value={inSight}>
      <Here value={lastShown}>{children}</Here>
    </InSight>
  );
}
