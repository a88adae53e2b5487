import { PIPELINE_STAGES, type Job, type Stage } from '@dormer/domain';
import { useMemo, useRef, useState } from 'react';
import { Animated, type View } from 'react-native';
import { useMoveJob } from '../../hooks/useMoves';
import { useStillWhile } from '../media/dragging';

const SWIPE_DISTANCE = 70;
const CLICK_AFTER_DROP_MS = 300;

interface Pointer {
  absoluteX: number;
  absoluteY: number;
}

export type CardDrag = ReturnType<typeof useCardDrag>['drag'];

/**
 * Carries a card to another stage. With every column showing, that is the one under the pointer.
 * Otherwise a card that is held and pulled sideways goes to the neighbour on that side.
 */
export function useCardDrag({ columnWidth, showsAll }: { columnWidth: number; showsAll: boolean }) {
  const moveJob = useMoveJob();
  const board = useRef<View>(null);
  const grip = useRef({ left: 0, top: 0, startX: 0, lastMoveAt: 0 });
  const [position] = useState(() => new Animated.ValueXY());
  const [carried, setCarried] = useState<{ job: Job; target?: Stage }>();
  useStillWhile(!!carried);

  const drag = useMemo(() => {
    function targetOf(job: Job, { absoluteX }: Pointer) {
      const pulled = absoluteX - grip.current.startX;
      const own = PIPELINE_STAGES.findIndex((stage) => stage === job.stage);
      const neighbour = own + (Math.abs(pulled) > SWIPE_DISTANCE ? Math.sign(pulled) : 0);
      const index = showsAll
        ? Math.floor((absoluteX - grip.current.left) / columnWidth)
        : neighbour;
      return index === own ? undefined : PIPELINE_STAGES[index];
    }

    return {
      needsHold: !showsAll,
      touch({ absoluteX }: Pointer) {
        grip.current.startX = absoluteX;
        board.current?.measureInWindow((left, top) => Object.assign(grip.current, { left, top }));
      },
      carry(job: Job, pointer: Pointer) {
        grip.current.lastMoveAt = Date.now();
        position.setValue({
          x: pointer.absoluteX - grip.current.left,
          y: pointer.absoluteY - grip.current.top,
        });
        const target = targetOf(job, pointer);
        setCarried((now) => (now && now.target === target ? now : { job, target }));
      },
      release(job: Job, pointer: Pointer, wasDropped: boolean) {
        grip.current.lastMoveAt = Date.now();
        setCarried(undefined);
        const target = targetOf(job, pointer);
        if (wasDropped && target) void moveJob(job, target);
      },
      /** A browser follows a drop with a click on the card. */
      justMoved: () => Date.now() - grip.current.lastMoveAt < CLICK_AFTER_DROP_MS,
    };
  }, [columnWidth, showsAll, moveJob, position]);

  return { board, drag, carried, position };
}
