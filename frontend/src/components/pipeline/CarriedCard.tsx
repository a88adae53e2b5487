import { STAGE_LABELS, type Job, type Stage } from '@dormer/domain';
import { Animated } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Txt } from '../common/Txt';

const WIDTH = 200;
const ABOVE_FINGER = 64;

interface Props {
  job: Job;
  target?: Stage;
  position: Animated.ValueXY;
}

export function CarriedCard({ job, target, position }: Props) {
  const styles = useStyles();
  const place = { transform: [...position.getTranslateTransform(), { rotate: '2deg' }] };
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
    left: -WIDTH / 2,
    top: -ABOVE_FINGER,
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
