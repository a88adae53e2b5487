import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/session';
import { Row } from '../common/Row';

export function SignOutRow() {
  const dispatch = useAppDispatch();
  return <Row icon="logout" title="Sign out" onPress={() => dispatch(signOut())} />;
}
