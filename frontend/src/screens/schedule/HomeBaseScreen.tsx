import { canShoot, memberChanges } from '@dormer/domain';
import { Section } from '../../components/common/Section';
import { Txt } from '../../components/common/Txt';
import { FormPage } from '../../components/form/FormFrames';
import { SwitchField } from '../../components/form/SwitchField';
import { PointField } from '../../components/map/PointField';
import { useDraft } from '../../hooks/useDraft';
import { useMembership } from '../../hooks/useMembership';
import { usePerform, useToast } from '../../hooks/usePerform';
import type { ScreenProps } from '../../navigation/screen';
import { useServices } from '../../services/services';

export function HomeBaseScreen({ navigation }: ScreenProps<'HomeBase'>) {
  const { member } = useMembership();
  const { id, email, homeBase, pushEnabled } = member;
  const perform = usePerform();
  const toast = useToast();
  const where = useServices().push ? 'on this device' : `by e-mail to ${email}`;
  const draft = useDraft(memberChanges, { homeBase, pushEnabled }, async (_, changes) => {
    await perform('updateMember', { ...changes, id });
    toast('Saved');
    navigation.goBack();
  });
  return (
    <FormPage draft={draft} call="updateMember" submitLabel="Save">
      {canShoot(member) && (
        <Section title="Home base" icon="home-map-marker">
          <Txt kind="small" muted>
            Where your day starts, for the first drive of your route. Only you and owners see it.
          </Txt>
          <PointField label="Coordinates" {...draft.field('homeBase')} />
        </Section>
      )}
      <Section title="Notifications" icon="bell-outline">
        <SwitchField
          label="Send me what cannot wait"
          hint={`The 7 AM briefing, bookings, assignments and declines, ${where}.`}
          {...draft.field('pushEnabled')}
        />
        <Txt kind="small" muted>
          Either way, everything goes to your inbox, and the briefing is on the home screen.
        </Txt>
      </Section>
    </FormPage>
  );
}
