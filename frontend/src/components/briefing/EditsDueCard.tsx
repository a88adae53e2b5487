import { showWhen, type Briefing } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useGo } from '../../navigation/screen';
import { deviceTimeNote } from '../../utils/device';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function EditsDueCard({ edits }: Pick<Briefing, 'edits'>) {
  const go = useGo();
  const now = useNow();
  const { timeZone } = useMembership().company;
  return (
    <Section title="Your edits" icon="image-edit-outline" rows>
      {edits.map(({ id, address, deadline }) => (
        <Row
          key={id}
          title={address}
          subtitle={[`Due ${showWhen(deadline, timeZone)}`, deviceTimeNote(deadline, timeZone)]
            .filter(Boolean)
            .join('\n')}
          trailing={deadline <= now && <Pill label="Overdue" tone="danger" />}
          onPress={() => go.navigate('Edit', { id })}
        />
      ))}
    </Section>
  );
}
