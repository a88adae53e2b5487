import { canShoot } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { Chip } from '../common/Chips';

export function CrewChips({ value, onChange }: { value?: string; onChange(id?: string): void }) {
  const { member } = useMembership();
  const team = useRead('listMembers', {}).data?.items ?? [];
  const others = team.filter((each) => canShoot(each) && each.id !== member.id);
  return [{ id: undefined, name: 'Everyone' }, { id: member.id, name: 'Me' }, ...others].map(
    ({ id, name }) => (
      <Chip key={id ?? name} label={name} selected={id === value} onPress={() => onChange(id)} />
    ),
  );
}
