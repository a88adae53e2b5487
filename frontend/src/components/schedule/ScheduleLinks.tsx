import { useMembership } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function ScheduleLinks() {
  const go = useGo();
  const { member } = useMembership();
  return (
    <Section rows>
      <Row
        icon="clock-outline"
        title="Your hours and time off"
        onPress={() => go.navigate('Availability', { memberId: member.id })}
      />
      <Row
        icon="calendar-sync-outline"
        title="Calendar feed"
        subtitle="For Google, Apple or Outlook"
        onPress={() => go.navigate('CalendarFeed')}
      />
    </Section>
  );
}
