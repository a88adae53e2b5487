import { findFocusedRoute, StackActions } from '@react-navigation/native';
import { useMembership } from '../../hooks/useMembership';
import { useToast } from '../../hooks/usePerform';
import { linkingFor } from '../../navigation/linking';
import { useGo } from '../../navigation/screen';
import { useServices } from '../../services/services';

/** Opens an address such as /jobs/<id> on top of this screen, so that Back returns here. */
export function useOpenPath() {
  const go = useGo();
  const toast = useToast();
  const { role } = useMembership().member;
  const { origin } = useServices();
  return (path: string) => {
    const state = linkingFor(role, origin).getStateFromPath?.(`/app${path}`);
    const screen = state && findFocusedRoute(state);
    if (screen) go.dispatch(StackActions.push(screen.name, screen.params));
    else toast('Your role no longer allows that.');
  };
}
