import { useEffect } from 'react';

const TAB_STOP = ':is(a[href], button, input):not(:disabled, [type=hidden], [tabindex="-1"])';

/** When its component goes, the focus returns to where it was or, if that goes too, to the next control. */
export function useFocusReturn(): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement;
    const stops = [...(opener.closest('#root, [role=dialog]')?.querySelectorAll<HTMLElement>(TAB_STOP) ?? [])];
    const at = Math.max(stops.indexOf(opener), 0);
    const nearestFirst = [opener, ...stops.slice(at), ...stops.slice(0, at).reverse()];
    function settle(): void {
      for (const stop of nearestFirst) if (isFocusLost()) stop.focus({ preventScroll: true });
    }
    return () => {
      settle();
      // What a dialog has removed leaves the page only when the server's news comes.
      const watcher = new MutationObserver(settle);
      watcher.observe(document.body, { subtree: true, childList: true });
      for (const type of ['keydown', 'pointerdown'])
        addEventListener(type, () => watcher.disconnect(), { once: true, capture: true });
    };
  }, []);
}

/** A button is disabled while it works, which drops the focus. This hands it back afterwards. */
export function keepFocusOnBusyButtons(): void {
  let last: HTMLElement | undefined;
  document.addEventListener('focusin', ({ target }) => (last = target as HTMLElement));
  new MutationObserver((changes) => {
    if (isFocusLost() && changes.some(({ target }) => target === last)) last?.focus({ preventScroll: true });
  }).observe(document.body, { subtree: true, attributeFilter: ['disabled'] });
}

function isFocusLost(): boolean {
  return document.activeElement === document.body;
}
