import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Portal } from 'react-native-paper';
import { receiveDrops, type DropReceiver } from '../../services/files/fileDrop';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

interface Props extends Pick<DropReceiver, 'onDrop'> {
  /** What a drop will do. It covers the window while files are held over it. */
  label: string;
}

/** Takes files that are dropped on the window while its screen is showing. */
export function WindowDrop({ label, onDrop }: Props) {
  const styles = useStyles();
  const { primary } = usePalette();
  const isShowing = useIsFocused();
  const [isHovered, setHovered] = useState(false);
  const take = useEffectEvent(onDrop);
  useEffect(() => {
    if (isShowing) return receiveDrops({ onHover: setHovered, onDrop: take });
  }, [isShowing]);

  if (!isHovered) return null;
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
