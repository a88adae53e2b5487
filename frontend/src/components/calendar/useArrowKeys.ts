import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

/** Left and right on a keyboard, while this screen is on top and nothing on it wants them. */
export function useArrowKeys(onStep: (step: number) => void) {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    function listen({ key, altKey, metaKey, ctrlKey, shiftKey }: KeyboardEvent) {
      const step = STEPS[key];
      if (!step || altKey || metaKey || ctrlKey || shiftKey) return;
      if (!document.querySelector('[aria-modal], :is(input, textarea, [role=slider]):focus'))
        onStep(step);
    }
    window.addEventListener('keydown', listen);
    return () => window.removeEventListener('keydown', listen);
  }, [isFocused, onStep]);
}
