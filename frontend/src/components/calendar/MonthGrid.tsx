import moment from 'moment';
import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { Calendar, type CalendarProps, type DateData } from 'react-native-calendars';
import { useToday } from '../../hooks/useToday';
import { radius, TOUCH_TARGET, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton } from '../common/Button';
import { Inline } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';

interface Props {
  selected?: string | null;
  min?: string;
  /** Days that get a dot, each with what a screen reader should add, such as "2 shoots". */
  marks?: Record<string, string>;
  onPick(day: string): void;
  /** Given the first day of the month that is now shown. */
  onMonth?(firstDay: string): void;
}

// The library's own header and days cannot be reached by keyboard, so both are ours.
/** A month to pick a day from. */
export function MonthGrid({ selected, min, marks = {}, onPick, onMonth }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const today = useToday();
  const [paged, setPaged] = useState({ from: selected, months: 0 });
  if (paged.from !== selected) setPaged({ from: selected, months: 0 });
  const turn = (months: number) => setPaged({ ...paged, months: paged.months + months });
  const month = moment(selected || today)
    .add(paged.months, 'month')
    .format('YYYY-MM-01');

  const announce = useEffectEvent((shown: string) => onMonth?.(shown));
  useEffect(() => void announce(month), [month]);

  const marked: NonNullable<CalendarProps['markedDates']> = {};
  for (const day of [...Object.keys(marks), today, selected || today]) {
    marked[day] = {
      accessibilityLabel: marks[day],
      today: day === today,
      selected: day === selected,
    };
  }

  return (
    <View>
      <Inline spread>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => turn(-1)} />
        <Txt kind="label" aria-live="polite">
          {moment(month).format('MMMM YYYY')}
        </Txt>
        <IconButton icon="chevron-right" label="Next month" onPress={() => turn(1)} />
      </Inline>
      <Inline gap="none" aria-hidden>
        {moment.weekdaysShort().map((name) => (
          <Txt key={name} kind="caption" muted style={styles.weekday}>
            {name}
          </Txt>
        ))}
      </Inline>
      <Calendar
        key={palette.card}
        initialDate={month}
        minDate={min}
        hideExtraDays
        markedDates={marked}
        customHeader={NoHeader}
        dayComponent={Day}
        onDayPress={({ dateString }) => onPick(dateString)}
        theme={{ calendarBackground: palette.card, weekVerticalMargin: 1 }}
        style={styles.grid}
      />
    </View>
  );
}

const NoHeader = () => null;

interface DayProps {
  date?: DateData;
  state?: string;
  marking?: NonNullable<CalendarProps['markedDates']>[string];
  onPress?(date?: DateData): void;
}

function Day({ date, state, marking = {}, onPress }: DayProps) {
  const styles = useStyles();
  const { selected = false, today, accessibilityLabel: note } = marking;
  const name = [moment(date?.dateString).format('dddd, MMMM D, YYYY'), note]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable
      aria-label={name}
      aria-pressed={selected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      style={[styles.day, today && styles.today, selected && styles.selected]}
    >
      <Txt bold={selected || today} style={selected && styles.onSelected}>
        {date?.day}
      </Txt>
      {note && <View style={[styles.dot, selected && styles.dotOnSelected]} />}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { paddingLeft: 0, paddingRight: 0 },
  weekday: { flex: 1, textAlign: 'center' },
  day: {
    width: TOUCH_TARGET,
    maxWidth: '100%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  today: { backgroundColor: palette.tones.info.tint },
  selected: { backgroundColor: palette.primary },
  onSelected: { color: palette.onFill },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 5,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
  dotOnSelected: { backgroundColor: palette.onFill },
}));
