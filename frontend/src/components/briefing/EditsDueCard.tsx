import type { Briefing } from '@dormer/domain';
import { useBothZones } from '../../hooks/useBothZones';
import { useNow } from '../../hooks/useNow';
import { useGo } from '../../navigation/screen';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function EditsDueCard({ edits }: Pick<Briefing, 'edits'>) {
  const go = useGo();
  const now = useNow();
  const show = useBothZones();
  return (
    <Section title="Your edits" icon="image-edit-outline" rows>
      {edits.map(({ id, address, deadline }) => (
        <Row
          key={id}
          title={address}
          subtitle={`Due ${show(deadline)}`}
          trailing={deadline <= now && <Pill label="Overdue" tone="danger" />}
          onPress={() => go.navigate('Edit', { id })}
        />
      ))}
    </Section>
  );
}
