import { addDays, showWeekday } from '@dormer/domain';
import moment from 'moment';
import { View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Inline } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';

const MAX_DOTS = 4;

export interface WeekStripProps {
  day: string;
  onChange(day: string): void;
  /** How much there is to do on a day. */
  countOn?(day: string): number;
}

export function WeekStrip({ day, onChange, countOn }: WeekStripProps) {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const week = Array.from({ length: 7 }, (_, index) => addDays(day, index - moment.utc(day).day()));
  return (
    <Inline gap="none">
      {week.map((each) => {
        const count = countOn?.(each) ?? 0;
        const selected = each === day;
        const plain = each === today ? palette.primary : palette.muted;
        const color = selected ? palette.onFill : plain;
        return (
          <Touchable
            key={each}
            aria-label={count > 0 ? `${showWeekday(each)}, ${count} to do` : showWeekday(each)}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChange(each)}
            style={[styles.day, selected && styles.selected]}
          >
            <Txt kind="caption" style={{ color }}>
              {moment.utc(each).format('ddd')}
            </Txt>
            <Txt kind="label" style={{ color }}>
              {moment.utc(each).date()}
            </Txt>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(count, MAX_DOTS) }, (_, index) => (
                <View key={index} style={[styles.dot, { backgroundColor: color }]} />
              ))}
            </View>
          </Touchable>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.section },
  selected: { backgroundColor: palette.primary },
  dots: { flexDirection: 'row', gap: 2, height: space.sm },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
}));
