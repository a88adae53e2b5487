import { plural } from '@dormer/domain';
import { useConfirm } from '../components/common/Confirm';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { isSendable } from '../store/outbox.slice';
import { signOut } from '../store/session';
import type { State } from '../store/store';

const countUnsent = ({ outbox, unsentMessages, uploads }: State) =>
  outbox.changes.filter((change) => change.kind === 'note' || isSendable(change)).length +
  unsentMessages.written.length +
  uploads.length;

export function useSignOut() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsent = useAppSelector(countUnsent);
  return async () => {
    const question = {
      title: `${plural(unsent, 'change is', 'changes are')} still waiting`,
      message: 'Signing out deletes from this device whatever has not reached the server.',
      action: 'Sign out anyway',
      dismiss: 'Stay',
    };
    if (unsent === 0 || (await confirm(question))) await dispatch(signOut());
  };
}
