import { managesHoursOf, plural, showSpan, type CrewDay } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useWidth } from '../../hooks/useWidth';
import { useGo } from '../../navigation/screen';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';

/** Whose day it is. It leads to their hours, for those who may change them. */
export function CrewHeading({ crewDay }: { crewDay: CrewDay }) {
  const go = useGo();
  const { member, company } = useMembership();
  const { isDesk } = useWidth();
  const { memberId, name, hours, hasTimeOff, stops } = crewDay;

  if (!memberId || !name) {
    return (
      <Row
        tone={name ? undefined : 'warning'}
        title={name ?? 'No photographer'}
        subtitle={name ? 'No longer shoots' : `${plural(stops.length, 'shoot')} to assign`}
      />
    );
  }

  const isBookedWhileOff = !hours && stops.length > 0;
  const off = `${hasTimeOff ? 'Time off' : 'Day off'}${isBookedWhileOff ? ', but booked' : ''}`;
  return (
    <Row
      leading={!isDesk && <Avatar name={name} />}
      title={name}
      tone={isBookedWhileOff ? 'warning' : undefined}
      subtitle={hours ? showSpan(hours, company.timeZone) : off}
      onPress={
        managesHoursOf(member, memberId)
          ? () => go.navigate('Availability', { memberId })
          : undefined
      }
    />
  );
}
