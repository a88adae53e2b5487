import { showBytes, type MediaFile } from '@dormer/domain';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { darkTheme, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { Layer } from '../common/Layer';
import { Inline, Stack } from '../common/Stack';
import { Swipe } from '../common/Swipe';
import { Txt } from '../common/Txt';
import { showClock } from '../voice/showClock';
import { LightboxActions } from './LightboxActions';
import { LightboxStage } from './LightboxStage';

const KEY_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

const factsOf = ({ width, height, seconds, bytes, published }: MediaFile) =>
  [
    width && `${width} × ${height}`,
    seconds && showClock(seconds),
    showBytes(bytes),
    published ? 'Published' : 'Not published',
  ]
    .filter(Boolean)
    .join(' · ');

interface Props {
  files: MediaFile[];
  file: MediaFile;
  /** Given nothing, the viewer closes. */
  onView(id: string | undefined): void;
}

export function Lightbox({ files, file, onView }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const index = files.indexOf(file);
  const neighbour = (step: number) => files.at((index + step) % files.length);
  const step = (by: number) => onView(neighbour(by)?.id);
  const close = () => onView(undefined);

  const next = neighbour(1);
  const ahead = next?.kind === 'photo' && next.previewUrl;
  useEffect(() => {
    if (ahead) void Image.prefetch(ahead);
  }, [ahead]);

  const keyboard = {
    tabIndex: -1,
    onKeyDown({ nativeEvent: { key } }: { nativeEvent: { key: string } }) {
      if (KEY_STEPS[key]) step(KEY_STEPS[key]);
    },
  } as const;

  return (
    <Layer label="Viewer" onClose={close}>
      <ThemeProvider theme={darkTheme}>
        <GestureHandlerRootView
          style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <Stack fill gap="none" {...keyboard}>
            <Inline style={styles.bar}>
              <IconButton icon="close" label="Close" onPress={close} />
              <Stack fill gap="none" aria-live="polite">
                <Txt bold numberOfLines={1}>
                  {file.name}
                </Txt>
                <Txt kind="caption" muted>
                  {factsOf(file)}
                </Txt>
              </Stack>
            </Inline>
            <Swipe onStep={step}>
              <LightboxStage key={file.id} file={file} />
            </Swipe>
            <Inline wrap gap="xs" style={[styles.bar, styles.foot]}>
              <IconButton icon="chevron-left" label="Previous" onPress={() => step(-1)} />
              <Txt kind="small">{`${index + 1} of ${files.length}`}</Txt>
              <IconButton icon="chevron-right" label="Next" onPress={() => step(1)} />
              <LightboxActions file={file} />
            </Inline>
          </Stack>
        </GestureHandlerRootView>
      </ThemeProvider>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.stage },
  bar: { padding: space.sm },
  foot: { justifyContent: 'center' },
}));
