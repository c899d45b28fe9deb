import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';

const IGNORE_SECOND_TAP_FOR = 700;

// Shared, because the next step's button appears under the same thumb, often on another screen.
let lastTapAt = -Infinity;

/** Makes every step's button ignore the next moment's taps. */
export function holdSteps(): void {
  lastTapAt = performance.now();
}

function isSecondTap(): boolean {
  if (performance.now() - lastTapAt < IGNORE_SECOND_TAP_FOR) return true;
  holdSteps();
  return false;
}

/** The main action where it cannot be undone. */
export function StepButton({ onPress, ...props }: ButtonProps): ReactNode {
  return <Button kind="main" {...props} onPress={() => isSecondTap() || onPress()} />;
}
