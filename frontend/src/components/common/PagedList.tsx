import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedReading } from '../../hooks/useRead';
import { space } from '../../styles/theme';
import { Button } from './Button';
import { centred, FOOT_ROOM } from './Page';
import { Loaded } from './States';

interface Props<T> {
  from: PagedReading<T>;
  renderItem(item: T): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

/** A long list with its states. It draws only what is visible, and loads more near the end. */
export function PagedList<T extends { id: string }>({ from, renderItem, empty, header }: Props<T>) {
  return (
    <Loaded from={from}>
      {(items) => (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
          ListHeaderComponent={header && <View style={styles.item}>{header}</View>}
          ListEmptyComponent={empty}
          ListFooterComponent={
            from.hasMore ? (
              <Button
                kind="text"
                label="Show more"
                busy={from.isFetching}
                onPress={from.loadMore}
              />
            ) : null
          }
          onEndReached={from.loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: space.xs, paddingBottom: FOOT_ROOM },
  item: { ...centred('medium'), paddingHorizontal: space.md, paddingVertical: 6 },
});
