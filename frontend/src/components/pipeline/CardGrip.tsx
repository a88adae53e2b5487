import type { Job } from '@dormer/domain';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CardDrag } from './useCardDrag';

const HOLD_MS = 300;
const SLACK = 10;

/** An unseen layer by which a card is dragged. A press passes through it to the card. */
export function CardGrip({ job, drag }: { job: Job; drag: CardDrag }) {
  const pan = useMemo(() => {
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .onBegin(drag.touch)
      .onStart((pointer) => drag.carry(job, pointer))
      .onUpdate((pointer) => drag.carry(job, pointer))
      .onEnd((pointer, wasDropped) => drag.release(job, pointer, wasDropped));
    return drag.needsHold
      ? gesture.activateAfterLongPress(HOLD_MS)
      : gesture.activeOffsetX([-SLACK, SLACK]);
  }, [job, drag]);

  return (
    <GestureDetector gesture={pan} touchAction={drag.needsHold ? 'manipulation' : 'pan-y'}>
      <View testID="grip" collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
