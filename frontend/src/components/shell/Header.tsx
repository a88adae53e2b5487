import type { StackHeaderProps } from '@react-navigation/stack';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppSelector } from '../../store/hooks';
import { MAX_BAR_TEXT_SCALE, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { InboxBell } from '../inbox/InboxBell';
import { ConnectionBanner, ConnectionPill } from '../offline/Connection';
import { TrialBanner } from '../plan/TrialBanner';

export function Header({ options, back, navigation }: StackHeaderProps) {
  const styles = useStyles();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isSlow = useAppSelector((state) => state.connection.slowCalls > 0);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Inline gap="xs" style={styles.bar}>
        {back && (
          <IconButton
            icon="arrow-left"
            label="Back"
            color={palette.onHeader}
            onPress={navigation.goBack}
          />
        )}
        <Txt
          kind="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
          style={styles.title}
        >
          {options.title}
        </Txt>
        <ConnectionPill />
        {options.headerRight?.({ tintColor: palette.onHeader })}
        {!back && <InboxBell />}
      </Inline>
      {isSlow && (
        <View style={styles.progress}>
          <ProgressBar
            indeterminate
            color={palette.tones.warning.text}
            aria-label="Waiting for the server"
          />
        </View>
      )}
      <ConnectionBanner />
      <TrialBanner />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { backgroundColor: palette.header },
  bar: { minHeight: 56, paddingHorizontal: space.sm },
  title: { flex: 1, marginLeft: space.sm, fontWeight: '700', color: palette.onHeader },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 4, zIndex: 1 },
}));
