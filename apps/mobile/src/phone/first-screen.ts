let resolveDrawn: () => void;

/** It stays pending where the system starts the app only to hand it a position, which needs no history. */
export const firstScreenDrawn: Promise<void> = new Promise((resolve) => (resolveDrawn = resolve));

export function noteScreenDrawn(): void {
  resolveDrawn();
}
