import { ROLE_LABELS, TEAM, type Role } from '@dormer/domain';
import type { FieldProps } from '../form/field';
import { ChoiceField } from '../form/PickerField';

const DUTIES: Record<Role, string> = {
  owner: 'Everything, including money and settings',
  photographer: 'Runs shoots, with their access notes',
  editor: 'Takes edits and uploads finals',
};

const OPTIONS = TEAM.map((value) => ({ value, label: ROLE_LABELS[value], detail: DUTIES[value] }));

export function RoleField(props: Omit<FieldProps<Role>, 'label'>) {
  return <ChoiceField label="Role" options={OPTIONS} {...props} />;
}
