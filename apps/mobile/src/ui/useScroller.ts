import { type RefObject, useCallback, useRef } from 'react';
import type { ViewInstance } from 'react-native';
import type { Scroller } from './AboveKeyboard';
import { SPACE } from './theme';

export type Reveal = (part: ViewInstance | null) => void;

/** `reveal` scrolls a part of the `Screen` that was given `scrollRef` to the top. */
export function useScroller(): { scrollRef: RefObject<Scroller | null>; reveal: Reveal } {
  const scrollRef = useRef<Scroller>(null);
  const reveal = useCallback<Reveal>((part) => {
    const scroller = scrollRef.current;
    scroller?.getInnerViewRef()?.measureInWindow((_left, start) => {
      part?.measureInWindow((_x, y) => scroller.scrollTo({ y: Math.max(0, y - start - SPACE.xs) }));
    });
  }, []);
  return { scrollRef, reveal };
}
