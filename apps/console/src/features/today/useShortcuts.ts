import { useHotkeys } from '@mantine/hooks';

/** Single keys for the board. They rest while a field has the focus or a dialog or menu is open. */
export function useShortcuts(actions: Record<string, () => unknown>): void {
  useHotkeys(
    Object.entries(actions).map(([key, act]) => [
      key,
      (event) => {
        // A dialog that this very key has closed is no longer in the page.
        const isElsewhere = (event.target as Element).closest('[role=dialog], [role=menu], input:not([type=checkbox])');
        if (isElsewhere || document.querySelector('[role=dialog]')) return;
        event.preventDefault();
        act();
      },
      { preventDefault: false },
    ]),
    ['TEXTAREA', 'SELECT'],
  );
}
