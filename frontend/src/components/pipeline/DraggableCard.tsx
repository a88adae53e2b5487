import type { Job } from '@dormer/domain';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePermissions } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { JobCard } from '../jobs/JobCard';
import type { CardDrag } from './useCardDrag';

const HOLD_MS = 300;
const SLACK = 10;

export const DraggableCard = memo(function DraggableCard({
  job,
  drag,
  onMenu,
}: {
  job: Job;
  drag: CardDrag;
  onMenu(job: Job): void;
}) {
  const go = useGo();
  const canMove = usePermissions().can('moveJob', { offline: true });

  const pan = useMemo(() => {
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .enabled(canMove)
      .onBegin(drag.touch)
      .onStart((pointer) => drag.carry(job, pointer))
      .onUpdate((pointer) => drag.carry(job, pointer))
      .onEnd((pointer, wasDropped) => drag.release(job, pointer, wasDropped));
    return drag.needsHold
      ? gesture.activateAfterLongPress(HOLD_MS)
      : gesture.activeOffsetX([-SLACK, SLACK]);
  }, [job, drag, canMove]);

  return (
    <GestureDetector gesture={pan} touchAction={drag.needsHold ? 'manipulation' : 'pan-y'}>
      <View collapsable={false}>
        <JobCard
          job={job}
          onPress={() => !drag.justMoved() && go.navigate('Job', { id: job.id })}
          menu={{ label: `Move ${job.address}`, disabled: !canMove, onPress: () => onMenu(job) }}
        />
      </View>
    </GestureDetector>
  );
});
