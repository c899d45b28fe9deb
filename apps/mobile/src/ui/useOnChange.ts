import { useEffect, useEffectEvent, useRef } from 'react';

/** An effect that leaves out the first drawing. */
export function useOnChange(value: string | number | boolean, onChange: () => void): void {
  const last = useRef(value);
  const react = useEffectEvent(onChange);
  useEffect(() => {
    if (last.current !== value) react();
    last.current = value;
  }, [value]);
}
