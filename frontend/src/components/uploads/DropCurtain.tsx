import { Portal } from 'react-native-paper';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

/** Covers the window while files are held over it, and says what a drop will do. */
export function DropCurtain({ label }: { label: string }) {
  const styles = useStyles();
  const { primary } = usePalette();
  return (
    <Portal>
      <Stack fill style={styles.curtain}>
        <Stack style={styles.card}>
          <Icon name="tray-arrow-up" size={48} color={primary} />
          <Txt kind="title">{label}</Txt>
        </Stack>
      </Stack>
    </Portal>
  );
}

const useStyles = themedStyles((palette) => ({
  curtain: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: palette.scrim,
  },
  card: {
    alignItems: 'center',
    padding: space.xl,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
}));
