import { ClientPage } from '../../components/clients/ClientPage';
import type { ScreenProps } from '../../navigation/screen';

export default function ClientScreen({ route }: ScreenProps<'Client'>) {
  return <ClientPage id={route.params.id} />;
}
