import { View } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';

// Paper's progress bar tells a browser's screen reader no value.
export function Meter({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.floor(share * 100) || 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  track: { borderRadius: radius.pill, backgroundColor: palette.tones.info.tint },
  done: { height: space.xs, borderRadius: radius.pill, backgroundColor: palette.primary },
}));
