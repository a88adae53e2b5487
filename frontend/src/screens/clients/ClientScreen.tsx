import { ClientView } from '../../components/clients/ClientView';
import type { ScreenProps } from '../../navigation/screen';

export function ClientScreen({ route }: ScreenProps<'Client'>) {
  return <ClientView id={route.params.id} />;
}
