import { addDays, showWeekday } from '@dormer/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/useToday';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button, IconButton } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Inline, Stack } from '../common/Stack';
import { Swipe } from '../common/Swipe';
import { MonthGrid } from './MonthGrid';
import { useArrowKeys } from './useArrowKeys';
import { WeekStrip, type WeekStripProps } from './WeekStrip';

/** Shows one day at a time, and changes day by swipe, arrows, keys or a calendar. */
export function DayPager({ children, ...week }: WeekStripProps & { children: ReactNode }) {
  const { day, onChange } = week;
  const styles = useStyles();
  const today = useToday();
  const [isPicking, setPicking] = useState(false);

  const step = (days: number) => onChange(addDays(day, days));
  useArrowKeys(step);

  function pick(picked: string) {
    setPicking(false);
    onChange(picked);
  }

  return (
    <Stack fill gap="none">
      <View style={styles.bar}>
        <Inline spread wrap gap="none">
          <Inline gap="none" aria-live="polite">
            <IconButton icon="chevron-left" label="Previous day" onPress={() => step(-1)} />
            <Button
              kind="text"
              label={showWeekday(day)}
              description={`Day: ${showWeekday(day)}`}
              onPress={() => setPicking(true)}
            />
            <IconButton icon="chevron-right" label="Next day" onPress={() => step(1)} />
          </Inline>
          <Button
            kind="text"
            label="Today"
            disabled={day === today}
            onPress={() => onChange(today)}
          />
        </Inline>
        <WeekStrip {...week} />
      </View>
      <Swipe onStep={step}>{children}</Swipe>
      {isPicking && (
        <Sheet title="Go to a day" onClose={() => setPicking(false)}>
          <MonthGrid selected={day} onPick={pick} />
        </Sheet>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
