import { STAGE_LABELS, type Job, type JobFilter } from '@dormer/domain';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../styles/theme';
import { withMoves, type Column } from '../../utils/board';
import { StageMenu } from '../jobs/StageMenu';
import { CarriedCard } from './CarriedCard';
import { StageColumn } from './StageColumn';
import { StageTabs } from './StageTabs';
import { useCardDrag } from './useCardDrag';
import { useLongColumns } from './useLongColumns';

const TABLET_COLUMN_WIDTH = 300;

/** All five columns at a desk. On anything narrower they page sideways. */
export function Board({ columns: confirmed, filter }: { columns: Column[]; filter: JobFilter }) {
  const { isPhone, isDesk } = useWidth();
  const moved = useWaitingMoves();
  const long = useLongColumns(confirmed, filter);
  const columns = useMemo(() => withMoves(long, moved), [long, moved]);
  const [width, setWidth] = useState(0);
  const [page, setPage] = useState(0);
  const [menuFor, setMenuFor] = useState<Job>();
  const pager = useRef<ScrollView>(null);

  const pageWidth = isPhone ? width : TABLET_COLUMN_WIDTH;
  const columnWidth = isDesk ? width / columns.length : pageWidth;
  const { board, drag, carried, position } = useCardDrag({ columnWidth, showsAll: isDesk });
  const turnTo = (index: number) => pager.current?.scrollTo({ x: index * columnWidth });

  // A search whose matches are all on other pages would seem to have found nothing.
  const firstFilled = confirmed.findIndex(({ count }) => count > 0);
  const showMatches = useEffectEvent(() => confirmed[page]?.count === 0 && turnTo(firstFilled));
  useEffect(() => void showMatches(), [firstFilled, filter, columnWidth]);

  return (
    <View
      ref={board}
      style={[styles.board, isDesk && styles.atDesk]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)
      }
    >
      {isPhone && <StageTabs columns={columns} current={page} onPick={turnTo} />}
      <ScrollView
        ref={pager}
        horizontal
        keyboardShouldPersistTaps="handled"
        pagingEnabled={isPhone}
        scrollEnabled={!isDesk && !carried}
        showsHorizontalScrollIndicator={!isPhone}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPage(Math.round(nativeEvent.contentOffset.x / columnWidth))
        }
      >
        {width > 0 &&
          columns.map((column) => (
            <View
              key={column.stage}
              role="region"
              aria-label={STAGE_LABELS[column.stage]}
              style={[styles.page, { width: columnWidth }]}
            >
              <StageColumn
                column={column}
                filter={filter}
                drag={drag}
                isTarget={carried?.target === column.stage}
                onMenu={setMenuFor}
              />
            </View>
          ))}
      </ScrollView>
      {carried && <CarriedCard {...carried} position={position} />}
      {menuFor && <StageMenu job={menuFor} onClose={() => setMenuFor(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, overflow: 'hidden' },
  atDesk: { marginHorizontal: space.md - space.xs },
  page: { height: '100%' },
});
