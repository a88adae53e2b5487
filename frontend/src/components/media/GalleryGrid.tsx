import type { MediaFile } from '@dormer/domain';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Stack } from '../common/Stack';
import { DraggableTile } from './DraggableTile';
import { useStillWhile } from './dragging';
import type { Arranging } from './useArranging';
import { useViewer } from './useViewer';

const TILE_WIDTH = 160;
const GUTTER = 3;
const MARGIN = space.md - GUTTER;

interface Props {
  arranging: Arranging;
  coverId: string | null;
  header: ReactNode;
  empty: ReactElement;
}

/** Every final as a square. It draws only the rows in view. */
export function GalleryGrid({ arranging, coverId, header, empty }: Props) {
  const styles = useStyles();
  const { files, mode, picked } = arranging;
  const { view, viewer } = useViewer(files);
  const [width, setWidth] = useState(0);
  const [drag, setDrag] = useState<{ id: string; overId: string }>();
  useStillWhile(!!drag);
  const columns = Math.max(Math.floor(width / TILE_WIDTH), 3);
  const isPartlyPublished = files.some(({ published }) => published);

  const press = {
    viewing: view,
    selecting: arranging.toggle,
    placing: (id: string) => arranging.move([...picked], id),
  }[mode];

  function renderItem({ item: file, index }: { item: MediaFile; index: number }) {
    const { id } = file;
    const idAt = (places: number) =>
      files[Math.min(Math.max(index + places, 0), files.length - 1)]?.id ?? id;
    return (
      <View
        style={[styles.cell, drag?.overId === id && styles.over, drag?.id === id && styles.lifted]}
      >
        <DraggableTile
          file={file}
          tags={[
            id === coverId && 'Cover',
            file.replacedById ? 'Replaced' : isPartlyPublished && !file.published && 'Hidden',
          ].filter((tag) => tag !== false)}
          selected={mode === 'viewing' ? undefined : picked.has(id)}
          grid={{ columns, pitch: (width - 2 * MARGIN) / columns }}
          onPress={() => press(id)}
          onCarry={(places) =>
            setDrag((now) => (now?.overId === idAt(places) ? now : { id, overId: idAt(places) }))
          }
          onDrop={(places) => {
            setDrag(undefined);
            if (idAt(places) !== id)
              arranging.move(picked.has(id) ? [...picked] : [id], idAt(places));
          }}
        />
      </View>
    );
  }

  return (
    <Stack fill onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <FlashList
        data={files}
        numColumns={columns}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      {viewer}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  list: { padding: MARGIN },
  header: { padding: GUTTER, paddingBottom: MARGIN },
  cell: { padding: GUTTER, borderRadius: radius.section },
  over: { backgroundColor: palette.primary },
  lifted: { opacity: 0.4 },
}));
