import { canEdit, canShoot, isOwner, type Member, type Role } from '@dormer/domain';

/** What is undone for good when a member takes another role, or leaves. */
export function roleLosses(member: Member, role?: Role) {
  const loses = (ability: (who: Pick<Member, 'role'>) => boolean) =>
    ability(member) && !(role && ability({ role }));
  return [
    loses(canShoot) && 'Their coming shoots become unassigned.',
    loses(canEdit) && 'Their open edits become unassigned.',
    loses(isOwner) && 'Their inbox is emptied, and open invites are revoked.',
  ]
    .filter(Boolean)
    .join(' ');
}
