import { day as plainDay, isOwner } from '@dormer/domain';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CreateButton } from '../../components/common/Button';
import { Chip, ChipBar } from '../../components/common/Chips';
import { FOOT_ROOM } from '../../components/common/Page';
import { Stack } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { CrewChips } from '../../components/schedule/CrewChips';
import { DayAgenda } from '../../components/schedule/DayAgenda';
import { DayBar } from '../../components/schedule/DayBar';
import { DayTimeline } from '../../components/schedule/DayTimeline';
import { MonthCard } from '../../components/schedule/MonthCard';
import { ScheduleLinks } from '../../components/schedule/ScheduleLinks';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';
import { space } from '../../styles/theme';

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>) {
  const { member } = useMembership();
  const { may, can } = usePermissions();
  const { isDesk } = useWidth();
  const day = plainDay.catch(useToday()).parse(route.params?.day);
  const pick = (picked: string) => navigation.setParams({ day: picked });
  const [photographerId, setPhotographerId] = useState(isOwner(member) ? undefined : member.id);
  const [wantsMonth, setWantsMonth] = useState(true);
  const schedule = useRead('getScheduleDay', { day });

  return (
    <Stack fill gap="none" style={styles.screen}>
      <ChipBar>
        {!isDesk && (
          <Chip
            icon="calendar-month-outline"
            label="Month"
            selected={wantsMonth}
            onPress={() => setWantsMonth(!wantsMonth)}
          />
        )}
        <CrewChips value={photographerId} onChange={setPhotographerId} />
      </ChipBar>
      <ScrollView contentContainerStyle={[styles.page, isDesk && styles.columns]}>
        {(isDesk || wantsMonth) && (
          <Stack style={isDesk && styles.side}>
            <MonthCard day={day} photographerId={photographerId} onPick={pick} />
            {isDesk && <ScheduleLinks />}
          </Stack>
        )}
        <Stack fill={isDesk} gap="sm">
          <DayBar day={day} onPick={pick} />
          <Loaded from={schedule}>
            {({ crew }) => {
              const chosen = crew.filter(
                ({ memberId }) => !photographerId || memberId === photographerId,
              );
              return isDesk ? <DayTimeline day={day} crew={chosen} /> : <DayAgenda crew={chosen} />;
            }}
          </Loaded>
        </Stack>
        {!isDesk && <ScheduleLinks />}
      </ScrollView>
      {may('createJob') && (
        <CreateButton
          label="New job"
          disabled={!can('createJob')}
          onPress={() =>
            navigation.navigate('NewJob', { day, ...(photographerId && { photographerId }) })
          }
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  screen: { paddingTop: space.sm },
  page: { padding: space.md, paddingTop: space.sm, paddingBottom: FOOT_ROOM, gap: space.md },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  side: { width: 340 },
});
