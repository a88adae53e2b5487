import { id, isOwner } from '@dormer/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { DayPager } from '../../components/calendar/DayPager';
import { CreateButton } from '../../components/common/Button';
import { Chip, ChipBar } from '../../components/common/Chips';
import { Page } from '../../components/common/Page';
import { Stack } from '../../components/common/Stack';
import { CrewChips } from '../../components/schedule/CrewChips';
import { DayByCrew } from '../../components/schedule/DayByCrew';
import { MonthCard } from '../../components/schedule/MonthCard';
import { ScheduleLinks } from '../../components/schedule/ScheduleLinks';
import { useShootCounts } from '../../components/schedule/useShootCounts';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useDayParam, useParam } from '../../hooks/useParam';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';

const EVERYONE = 'everyone';
const crewChoice = id.or(z.literal(EVERYONE));

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const styles = useStyles();
  const { member } = useMembership();
  const { may, can } = usePermissions();
  const { isDesk } = useWidth();
  const [day, pick] = useDayParam();
  const [crew = isOwner(member) ? EVERYONE : member.id, setCrew] = useParam('crew', crewChoice);
  const photographerId = crew === EVERYONE ? undefined : crew;
  const [wantsMonth, setWantsMonth] = useState(false);
  const counts = useShootCounts(day, photographerId);
  const countOn = (asked: string) => counts.find((each) => each.day === asked)?.shoots ?? 0;

  const month = <MonthCard day={day} photographerId={photographerId} onPick={pick} />;
  return (
    <View style={styles.screen}>
      {isDesk && (
        <View style={styles.side}>
          <Page>
            {month}
            <ScheduleLinks />
          </Page>
        </View>
      )}
      <Stack fill gap="none">
        <View style={styles.filters}>
          <ChipBar>
            {!isDesk && (
              <Chip
                icon="calendar-month-outline"
                label="Month"
                selected={wantsMonth}
                onPress={() => setWantsMonth(!wantsMonth)}
              />
            )}
            <CrewChips value={photographerId} onChange={(picked = EVERYONE) => setCrew(picked)} />
          </ChipBar>
        </View>
        <DayPager day={day} onChange={pick} countOn={countOn}>
          {/* The key scrolls back to the top, where the month opens. */}
          <Page key={String(wantsMonth)} width="wide">
            {!isDesk && wantsMonth && month}
            <DayByCrew day={day} photographerId={photographerId} />
            {!isDesk && <ScheduleLinks />}
          </Page>
        </DayPager>
      </Stack>
      {may('createJob') && (
        <CreateButton
          label="New job"
          disabled={!can('createJob')}
          onPress={() =>
            navigation.navigate('NewJob', { day, ...(photographerId && { photographerId }) })
          }
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, flexDirection: 'row' },
  side: { width: 372, borderRightWidth: StyleSheet.hairlineWidth, borderColor: palette.divider },
  filters: { paddingTop: space.xs, backgroundColor: palette.card },
}));
