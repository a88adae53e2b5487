import { STAGE_LABELS } from '@dormer/domain';
import { StyleSheet, View } from 'react-native';
import { MAX_BAR_TEXT_SCALE, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import type { Column } from '../../utils/board';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';

export function StageTabs({
  columns,
  current,
  onPick,
}: {
  columns: Column[];
  current: number;
  onPick(index: number): void;
}) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label="Stages" style={styles.tabs}>
      {columns.map(({ stage, count }, index) => {
        const look = index === current ? ({ tone: 'info' } as const) : { muted: true };
        return (
          <Touchable
            key={stage}
            role="tab"
            aria-selected={index === current}
            onPress={() => onPick(index)}
            style={[styles.tab, index === current && styles.current]}
          >
            <Txt kind="label" {...look}>
              {count}
            </Txt>
            <Txt
              kind="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
              {...look}
            >
              {STAGE_LABELS[stage]}
            </Txt>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tabs: {
    flexDirection: 'row',
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  current: { borderColor: palette.primary },
}));
