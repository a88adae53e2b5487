import { useConfirm } from '../components/common/Confirm';
import { useAppDispatch } from '../store/hooks';
import { signOut } from '../store/session';
import { usePerform } from './usePerform';

const QUESTION = {
  title: 'Delete your account?',
  message:
    'You are signed out everywhere, and this cannot be undone. Work that you did for a company stays with it.',
  action: 'Delete account',
};

export function useDeleteAccount() {
  const confirm = useConfirm();
  const perform = usePerform();
  const dispatch = useAppDispatch();
  return async () => {
    if (!(await confirm(QUESTION))) return;
    await perform('deleteAccount', {});
    await dispatch(signOut());
  };
}
