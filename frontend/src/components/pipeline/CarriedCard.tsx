import { STAGE_LABELS, type Job, type Stage } from '@dormer/domain';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Txt } from '../common/Txt';

const WIDTH = 200;
const ABOVE_FINGER = 64;

interface Props {
  job: Job;
  target?: Stage;
  position: SharedValue<{ x: number; y: number }>;
}

export function CarriedCard({ job, target, position }: Props) {
  const styles = useStyles();
  const place = useAnimatedStyle(() => ({
    transform: [
      { translateX: position.get().x - WIDTH / 2 },
      { translateY: position.get().y - ABOVE_FINGER },
      { rotate: '2deg' },
    ],
  }));
  return (
    <Animated.View style={[styles.card, place]}>
      <Txt kind="label" numberOfLines={2}>
        {job.address}
      </Txt>
      <Txt kind="small" tone="info">
        {target ? `Move to ${STAGE_LABELS[target]}` : 'Drag left or right'}
      </Txt>
    </Animated.View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    position: 'absolute',
    width: WIDTH,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: palette.primary,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
    pointerEvents: 'none',
  },
}));
