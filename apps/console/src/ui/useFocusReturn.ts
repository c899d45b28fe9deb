import { useEffect, useState } from 'react';

/** Mantine gives the focus back when a dialog closes, but not when an open one is simply no longer rendered. */
export function useFocusReturn(isOpenAtFirst: boolean): void {
  const [opener] = useState(isOpenAtFirst ? document.activeElement : null);
  useEffect(() => () => (opener as HTMLElement | null)?.focus(), [opener]);
}
