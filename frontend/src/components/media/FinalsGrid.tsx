import type { MediaFile } from '@dormer/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { FinalTile } from './FinalTile';
import { useViewer } from './useViewer';

const TILE_WIDTH = 100;
const ROWS_SHOWN = 2;

/** Finals inside a card: two rows of squares at first, which open the viewer. */
export function FinalsGrid({ files }: { files: MediaFile[] }) {
  const { view, viewer } = useViewer(files);
  const [columns, setColumns] = useState(3);
  const [rows, setRows] = useState(ROWS_SHOWN);
  const shown = files.slice(0, columns * rows);
  if (files.length === 0) return null;

  return (
    <Stack gap="xs">
      <Inline
        wrap
        gap="none"
        style={styles.grid}
        onLayout={({ nativeEvent: { layout } }) =>
          setColumns(Math.max(Math.floor(layout.width / TILE_WIDTH), 3))
        }
      >
        {shown.map((file) => (
          <View
            key={file.id}
            style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}
          >
            <FinalTile file={file} onPress={() => view(file.id)} />
          </View>
        ))}
      </Inline>
      {shown.length < files.length && (
        <Button
          kind="text"
          label="Show more"
          description="Show more finals"
          onPress={() => setRows(rows * 4)}
        />
      )}
      {viewer}
    </Stack>
  );
}

const styles = StyleSheet.create({ grid: { margin: -2 }, cell: { padding: 2 } });
