import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_STARTS = 20;
const SWIPE_COUNTS = 40;

/** Steps forward (1) on a swipe to the left, and back (-1) on one to the right. */
export function Swipe({ onStep, children }: { onStep(step: number): void; children: ReactNode }) {
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS, SWIPE_STARTS])
    .failOffsetY([-SWIPE_STARTS, SWIPE_STARTS])
    .onEnd(({ translationX }, isWhole) => {
      if (isWhole && Math.abs(translationX) >= SWIPE_COUNTS) onStep(-Math.sign(translationX));
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View style={styles.page}>{children}</View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
