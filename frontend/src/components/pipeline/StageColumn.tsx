import { STAGE_LABELS, type Job, type JobFilter } from '@dormer/domain';
import { memo } from 'react';
import { FlatList, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import type { Column } from '../../utils/board';
import { Button } from '../common/Button';
import { FOOT_ROOM } from '../common/Page';
import { Pill } from '../common/Pill';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { STAGE_TONES } from '../jobs/StagePill';
import { DraggableCard } from './DraggableCard';
import type { CardDrag } from './useCardDrag';
import { useColumnPaging } from './useLongColumns';

interface Props {
  column: Column;
  filter: JobFilter;
  drag: CardDrag;
  isTarget: boolean;
  onMenu(job: Job): void;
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
  const { isFetching, readOn, rest } = useColumnPaging(column, filter);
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
      <FlatList
        data={column.items}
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
        ListFooterComponent={
          column.nextCursor && column.items.length < column.count ? (
            <Button kind="text" label="Show more" busy={isFetching} onPress={readOn} />
          ) : null
        }
        onStartReached={rest}
        onEndReached={readOn}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={5}
        windowSize={3}
        nestedScrollEnabled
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
