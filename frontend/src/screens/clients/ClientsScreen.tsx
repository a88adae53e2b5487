import { useState } from 'react';
import { ClientList } from '../../components/clients/ClientList';
import { ClientPage } from '../../components/clients/ClientPage';
import { ListBeside } from '../../components/common/Page';
import { EmptyState } from '../../components/common/States';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

export default function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { isDesk } = useWidth();
  const [selectedId, select] = useState<string>();
  return (
    <ListBeside
      list={
        <ClientList
          selectedId={isDesk ? selectedId : undefined}
          onOpen={isDesk ? select : (id) => navigation.navigate('Client', { id })}
        />
      }
      detail={
        selectedId ? (
          <ClientPage id={selectedId} />
        ) : (
          <EmptyState
            icon="card-account-details-outline"
            tone="neutral"
            title="Choose a client"
            message="Their jobs, invoices and lifetime revenue show here."
          />
        )
      }
    />
  );
}
