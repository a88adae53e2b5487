import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePermissions } from '../../hooks/useMembership';
import { holdsToDrag } from './dragging';
import { FinalTile } from './FinalTile';

const HOLD_MS = 300;
const CLICK_AFTER_DROP_MS = 300;

interface Props extends ComponentProps<typeof FinalTile> {
  /** `pitch` is the distance from one square to the next. */
  grid: { columns: number; pitch: number };
  /** Both say how many places on from its own the pointer is. */
  onCarry(places: number): void;
  onDrop(places: number): void;
}

export function DraggableTile({ grid, onCarry, onDrop, onPress, ...tile }: Props) {
  const canMove = usePermissions().can('arrangeGallery');
  const [droppedAt, setDroppedAt] = useState(0);

  const placesTo = ({ x, y }: { x: number; y: number }) =>
    Math.floor(y / grid.pitch) * grid.columns + Math.floor(x / grid.pitch);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(canMove)
    .onStart(() => onCarry(0))
    .onUpdate((pointer) => onCarry(placesTo(pointer)))
    .onEnd((pointer, wasDropped) => {
      setDroppedAt(Date.now);
      onDrop(wasDropped ? placesTo(pointer) : 0);
    });

  return (
    <GestureDetector
      gesture={holdsToDrag() ? pan.activateAfterLongPress(HOLD_MS) : pan}
      touchAction="pan-y"
    >
      <View collapsable={false}>
        <FinalTile
          {...tile}
          // A browser follows a drop with a click.
          onPress={() => Date.now() - droppedAt > CLICK_AFTER_DROP_MS && onPress()}
        />
      </View>
    </GestureDetector>
  );
}
