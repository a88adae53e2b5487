import type { MediaFile } from '@dormer/domain';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Pill } from '../common/Pill';
import { Inline } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';

interface Props {
  file: MediaFile;
  /** Words on the tile, such as "Cover". */
  tags?: string[];
  /** Undefined unless files are being selected. */
  selected?: boolean;
  onPress(): void;
}

/** What stands in for a file that has no picture to show. */
export function iconOf({ status, kind }: MediaFile): IconName {
  if (status === 'failed') return 'image-broken-variant';
  if (status === 'processing') return 'timer-sand';
  return kind === 'video' ? 'play-circle-outline' : 'file-pdf-box';
}

/** A square as wide as its place. */
export function FinalTile({ file, tags = [], selected, onPress }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const words = { processing: ['Processing'], failed: ['Failed'], ready: tags }[file.status];
  return (
    <Touchable
      aria-label={[file.name, ...words].join(', ')}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.face, selected && styles.selected]}>
        {file.thumbnailUrl ? (
          <Image
            source={{ uri: file.thumbnailUrl, cacheKey: `${file.id}-thumbnail` }}
            recyclingKey={file.id}
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View style={styles.standIn}>
            <Icon name={iconOf(file)} size={32} />
            <Txt kind="caption" muted numberOfLines={1} style={styles.name}>
              {file.name}
            </Txt>
          </View>
        )}
        <Inline wrap gap="xs">
          {words.map((word) => (
            <Pill key={word} label={word} tone={file.status === 'failed' ? 'danger' : 'neutral'} />
          ))}
        </Inline>
      </View>
      {selected !== undefined && (
        <View style={styles.check}>
          <Icon
            name={selected ? 'check-circle' : 'circle-outline'}
            size={24}
            color={selected ? palette.primary : palette.muted}
          />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { aspectRatio: 1, borderRadius: radius.field, backgroundColor: palette.tones.info.tint },
  face: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: radius.field,
    overflow: 'hidden',
    backgroundColor: palette.well,
    // Or a browser would drag the picture out of the page.
    pointerEvents: 'none',
  },
  selected: { margin: space.sm },
  standIn: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: { maxWidth: '100%' },
  check: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
  },
}));
