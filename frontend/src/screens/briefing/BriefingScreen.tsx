import { canShoot, showWeekday } from '@dormer/domain';
import { EditsDueCard } from '../../components/briefing/EditsDueCard';
import { OwnerFigures } from '../../components/briefing/OwnerFigures';
import { RouteCard } from '../../components/briefing/RouteCard';
import { useTodaysBriefing } from '../../components/briefing/useTodaysBriefing';
import { Page } from '../../components/common/Page';
import { EmptyState, Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { DayByCrew } from '../../components/schedule/DayByCrew';
import { useMembership } from '../../hooks/useMembership';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

export function BriefingScreen({ navigation }: ScreenProps<'Briefing'>) {
  const { member } = useMembership();
  const { isDesk } = useWidth();
  const ahead = canShoot(member) ? 'Schedule' : 'EditorDay';
  return (
    <Loaded from={useTodaysBriefing()}>
      {({ day, route, edits, numbers }) => (
        <Page width={numbers ? 'wide' : 'medium'}>
          <Txt kind="title">Today, {showWeekday(day)}</Txt>
          {route.length > 0 && <RouteCard route={route} />}
          {edits.length > 0 && <EditsDueCard edits={edits} />}
          {numbers && <OwnerFigures numbers={numbers} />}
          {isDesk && !!numbers?.shoots && <DayByCrew day={day} />}
          {!numbers && route.length + edits.length === 0 && (
            <EmptyState
              icon="weather-sunny"
              title="A clear day"
              message="Nothing is scheduled for you today."
              action={{ label: 'See the days ahead', onPress: () => navigation.navigate(ahead) }}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}
