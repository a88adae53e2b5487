import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../../components/common/AboveKeyboard';
import { centred } from '../../components/common/Page';
import { Stack } from '../../components/common/Stack';
import { Txt } from '../../components/common/Txt';
import { Mark } from '../../components/shell/Mark';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';

/** One centred column under the app's mark. */
export function WelcomeFrame({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <StatusBar style="auto" />
      <AboveKeyboard>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          <Stack gap="sm" style={styles.heading}>
            <Mark size={72} />
            <Txt kind="display" role="heading" aria-level={1} style={styles.centre}>
              {title}
            </Txt>
            {subtitle && (
              <Txt muted style={styles.centre}>
                {subtitle}
              </Txt>
            )}
          </Stack>
          {children}
        </ScrollView>
      </AboveKeyboard>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  column: {
    ...centred('narrow'),
    flexGrow: 1,
    justifyContent: 'center',
    padding: space.md,
    gap: space.md,
  },
  heading: { alignItems: 'center', marginBottom: space.sm },
  centre: { textAlign: 'center' },
}));
