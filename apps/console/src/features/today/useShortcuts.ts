import { useHotkeys } from '@mantine/hooks';

/** Single keys for the board. They rest while a field has the focus or a dialog is open. */
export function useShortcuts(actions: Record<string, () => unknown>): void {
  useHotkeys(
    Object.entries(actions).map(([key, act]) => [
      key,
      (event) => {
        if (document.querySelector('[role=dialog]') || document.activeElement?.matches('input:not([type=checkbox])'))
          return;
        event.preventDefault();
        act();
      },
      { preventDefault: false },
    ]),
    ['TEXTAREA', 'SELECT'],
  );
}
