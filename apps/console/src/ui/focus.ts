import { useEffect } from 'react';

const TAB_STOP = ':is(a[href], button, input):not(:disabled, [type=hidden], [tabindex="-1"])';

/** When its component goes, the focus returns to where it was or, if that has gone too, to the nearest control. */
export function useFocusReturn(): void {
  useEffect(() => {
    const opener = document.activeElement as HTMLElement;
    const surroundings: HTMLElement[] = [];
    for (let each = opener.parentElement; each?.closest('#root, [role=dialog]'); each = each.parentElement)
      surroundings.push(each);
    return () => {
      if (isFocusLost()) opener.focus();
      for (const each of surroundings) if (isFocusLost()) each.querySelector<HTMLElement>(TAB_STOP)?.focus();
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
