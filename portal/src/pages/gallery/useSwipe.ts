import { useState, useSyncExternalStore, type PointerEvent } from 'react';

const MIN_SWIPE_PIXELS = 48;

function onZoom(listener: () => void) {
  window.visualViewport?.addEventListener('resize', listener);
  return () => window.visualViewport?.removeEventListener('resize', listener);
}

/** Follows one finger sideways. A pinch, and a drag once zoomed in, are left to the browser. */
export function useSwipe(onSwipe: (step: 1 | -1) => void) {
  const [drag, setDrag] = useState<{ from: number; to: number }>();
  const isZoomed = useSyncExternalStore(onZoom, () => (window.visualViewport?.scale ?? 1) > 1);
  const offset = drag ? drag.to - drag.from : 0;

  const handlers = {
    onPointerDown({ isPrimary, button, clientX, currentTarget, pointerId }: PointerEvent) {
      if (!isPrimary || button !== 0 || isZoomed) return setDrag(undefined);
      currentTarget.setPointerCapture(pointerId);
      setDrag({ from: clientX, to: clientX });
    },
    onPointerMove: ({ clientX }: PointerEvent) => setDrag((now) => now && { ...now, to: clientX }),
    onPointerUp({ clientX }: PointerEvent) {
      setDrag(undefined);
      if (drag && Math.abs(clientX - drag.from) >= MIN_SWIPE_PIXELS)
        onSwipe(clientX < drag.from ? 1 : -1);
    },
    onPointerCancel: () => setDrag(undefined),
  };
  return { offset, isZoomed, handlers };
}
