import { useIsFocused } from 'expo-router';
import { useDrawerStatus } from 'expo-router/drawer';
import { useNavigationState } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, startTransition, useEffect, useLayoutEffect, useState } from 'react';
import { createReading } from '../../device/reading';
import { Here, ScreenChanges, useHere, usePhone } from '../../phone/context';
import { noteScreenDrawn } from '../../phone/first-screen';

/** By then a step has been drawn and, with a network, confirmed. */
const CATCH_UP_AFTER = 300;

type Layout = { route: { key: string }; children: ReactNode };

/** The stack's `screenLayout`. */
export function pauseInStack({ children }: Layout): ReactElement {
  return <PauseWhenCovered isNear>{children}</PauseWhenCovered>;
}

/** The side menu's `screenLayout`. */
export function pauseInMenu({ route, children }: Layout): ReactElement {
  return <MenuScreen route={route}>{children}</MenuScreen>;
}

function MenuScreen({ route, children }: Layout): ReactNode {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.key === route.key);
  const isMenuOpen = useDrawerStatus() === 'open';
  return <PauseWhenCovered isNear={isChosen || isMenuOpen}>{children}</PauseWhenCovered>;
}

/**
 * A covered screen slows no tap. If one tap could show it, it catches up in a quiet moment, so that the tap finds it
 * ready. Otherwise it waits.
 */
function PauseWhenCovered({ isNear, children }: { isNear: boolean; children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  const { subscribe } = usePhone();
  const [changes] = useState(() => createReading<void>(undefined));
  useLayoutEffect(() => {
    if (focused) {
      changes.set();
      return subscribe(changes.set);
    }
    if (!isNear) return undefined;
    let timer = setTimeout(changes.set, CATCH_UP_AFTER);
    const unsubscribe = subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(changes.set, CATCH_UP_AFTER);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [focused, isNear, changes, subscribe]);
  useEffect(() => noteScreenDrawn(), []);

  const position = useHere();
  const [shown, setShown] = useState(position);
  useEffect(() => {
    if (focused) startTransition(() => setShown(position));
  }, [focused, position]);
  return (
    <ScreenChanges value={changes.subscribe}>
      <Here value={shown}>{children}</Here>
    </ScreenChanges>
  );
}
