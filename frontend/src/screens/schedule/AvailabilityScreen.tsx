import { availability, managesHoursOf, WEEKDAY_NAMES, type Availability } from '@dormer/domain';
import { Avatar } from '../../components/common/Avatar';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { EmptyState, Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { FormPage } from '../../components/form/FormFrames';
import { SwitchField } from '../../components/form/SwitchField';
import { TimeOffCard } from '../../components/schedule/TimeOffCard';
import { WeekdayField } from '../../components/schedule/WeekdayField';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useGo, type ScreenProps } from '../../navigation/screen';

const hoursDraft = availability.pick({ takesBookings: true, weeklyHours: true });

export function AvailabilityScreen({ route }: ScreenProps<'Availability'>) {
  const { member } = useMembership();
  const { memberId } = route.params;
  return (
    <Loaded from={useRead('listAvailability', {})}>
      {({ items }) => {
        const saved = items.find((each) => each.memberId === memberId);
        if (saved && managesHoursOf(member, memberId))
          return <HoursForm key={memberId} {...saved} />;
        return (
          <EmptyState
            icon="lock-outline"
            title="Not available to you"
            message="Hours are set by their own team member, or by an owner."
          />
        );
      }}
    </Loaded>
  );
}

function HoursForm({ memberId, timeOff, ...saved }: Availability) {
  const go = useGo();
  const perform = usePerform();
  const toast = useToast();
  const person = useRead('listMembers', {}).data?.items.find(({ id }) => id === memberId);
  const draft = useDraft(hoursDraft, saved, async (values) => {
    await perform('updateAvailability', { ...values, id: memberId });
    toast('Hours saved');
    go.goBack();
  });
  return (
    <FormPage draft={draft} call="updateAvailability" submitLabel="Save">
      <Section rows>
        {person && <Row leading={<Avatar name={person.name} />} title={person.name} />}
        <SwitchField
          label="Takes online bookings"
          hint="When this is off, shoots come only from an owner."
          {...draft.field('takesBookings')}
        />
      </Section>
      <TimeOffCard memberId={memberId} timeOff={timeOff} />
      <Section title="Weekly hours" icon="clock-outline">
        <Txt kind="small" muted>
          In company time. Clients can book within these hours, from 8 AM to 6 PM at most.
        </Txt>
        {WEEKDAY_NAMES.map((name, index) => (
          <WeekdayField
            key={name}
            label={name}
            {...draft.field(`weeklyHours.${index}`)}
            error={draft.field(`weeklyHours.${index}.to`).error}
          />
        ))}
      </Section>
    </FormPage>
  );
}
