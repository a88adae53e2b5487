import { useEffect } from 'react';

export const holdsToDrag = () => matchMedia('(pointer: coarse)').matches;

/** A browser would scroll under a dragging finger, and that cancels the drag. */
export function useStillWhile(isDragging: boolean) {
  // It listens all the time, because only a listener that is there as the touch starts can refuse.
  useEffect(() => {
    const refuse = (event: TouchEvent) => isDragging && event.preventDefault();
    window.addEventListener('touchmove', refuse, { passive: false });
    return () => window.removeEventListener('touchmove', refuse);
  }, [isDragging]);
}
