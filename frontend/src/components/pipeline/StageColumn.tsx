import { STAGE_LABELS, type Job, type JobFilter } from '@dormer/domain';
import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useWaitingMoves } from '../../hooks/useMoves';
import { usePages } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import type { Column } from '../../utils/board';
import { FOOT_ROOM } from '../common/Page';
import { Pill } from '../common/Pill';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { STAGE_TONES } from '../jobs/StagePill';
import { DraggableCard } from './DraggableCard';
import type { CardDrag } from './useCardDrag';

interface Props {
  column: Column;
  filter: JobFilter;
  drag: CardDrag;
  isTarget: boolean;
  onMenu(job: Job): void;
}

/** The pipeline brings a column's first page. Scrolling to its end brings the rest. */
function useColumnJobs({ stage, items, nextCursor }: Column, filter: JobFilter) {
  const moved = useWaitingMoves();
  const [wantsMore, setWantsMore] = useState(false);
  const input =
    wantsMore && nextCursor
      ? { ...filter, history: !!filter.history, stage, cursor: nextCursor }
      : null;
  const { data: later, loadMore } = usePages('listJobs', input, { keepPrevious: true });

  const jobs = useMemo(() => {
    const shown = new Set(items.map(({ id }) => id));
    return [
      ...items,
      ...(later ?? []).filter((job) => !shown.has(job.id) && moved(job).stage === stage),
    ];
  }, [items, later, moved, stage]);
  return { jobs, loadMore: () => (wantsMore ? loadMore() : setWantsMore(!!nextCursor)) };
}

export const StageColumn = memo(function StageColumn({
  column,
  filter,
  drag,
  isTarget,
  onMenu,
}: Props) {
  const styles = useStyles();
  const { isPhone } = useWidth();
  const { jobs, loadMore } = useColumnJobs(column, filter);
  return (
    <View style={[styles.column, !isPhone && styles.well, !isPhone && isTarget && styles.target]}>
      {!isPhone && (
        <Inline spread style={styles.heading}>
          <Txt kind="label" role="heading" aria-level={2}>
            {STAGE_LABELS[column.stage]}
          </Txt>
          <Pill label={String(column.count)} tone={STAGE_TONES[column.stage]} />
        </Inline>
      )}
      <FlashList
        data={jobs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={isPhone ? styles.onPhone : styles.inWell}>
            <DraggableCard job={item} drag={drag} onMenu={onMenu} />
          </View>
        )}
        ListEmptyComponent={
          <Txt kind="small" muted style={styles.empty}>
            No jobs here
          </Txt>
        }
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.cards}
      />
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  column: { flex: 1 },
  well: {
    marginHorizontal: space.xs,
    marginBottom: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
  target: { backgroundColor: palette.tones.info.tint },
  heading: { padding: 12, paddingBottom: space.xs },
  cards: { paddingTop: space.xs, paddingBottom: FOOT_ROOM },
  onPhone: { paddingHorizontal: space.md, paddingVertical: 6 },
  inWell: { paddingHorizontal: 6, paddingVertical: space.xs },
  empty: { padding: space.lg, textAlign: 'center' },
}));
