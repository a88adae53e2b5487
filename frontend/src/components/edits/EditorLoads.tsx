import type { EditorLoad } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Avatar } from '../common/Avatar';
import { Pill } from '../common/Pill';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

export function showLoad(load?: EditorLoad) {
  if (!load?.open) return 'No open edits';
  return load.dueToday > 0 ? `${load.open} open, ${load.dueToday} due today` : `${load.open} open`;
}

interface Props {
  editors: EditorLoad[];
  onPick(editor: EditorLoad): void;
}

export function EditorLoads({ editors, onPick }: Props) {
  const go = useGo();
  const { member } = useMembership();
  const myEdits = { label: 'My edits', onPress: () => go.navigate('EditorDay') };
  return (
    <Section
      title="Editors"
      icon="account-group-outline"
      rows
      action={editors.some(({ id }) => id === member.id) && myEdits}
    >
      {editors.map((editor) => (
        <Row
          key={editor.id}
          leading={<Avatar name={editor.name} />}
          title={editor.name}
          subtitle={showLoad(editor)}
          trailing={editor.overdue > 0 && <Pill tone="danger" label={`${editor.overdue} late`} />}
          onPress={() => onPick(editor)}
        />
      ))}
    </Section>
  );
}
