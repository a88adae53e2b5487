import { useState } from 'react';
import { ClientContact } from '../../components/clients/ClientContact';
import { ClientSheet } from '../../components/clients/ClientSheet';
import { ClientView } from '../../components/clients/ClientView';
import { Button, CreateButton } from '../../components/common/Button';
import { ListCard } from '../../components/common/ListCard';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { EmptyState } from '../../components/common/States';
import { useListSearch } from '../../components/common/useListSearch';
import { usePermissions } from '../../hooks/useMembership';
import { useOpenItem } from '../../hooks/useOpenItem';
import { usePages } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';

const NONE_OPEN = (
  <EmptyState
    icon="card-account-details-outline"
    tone="neutral"
    title="No client is open"
    message="A client’s jobs, invoices and lifetime revenue show here."
  />
);

export function ClientsScreen({ navigation }: ScreenProps<'Clients'>) {
  const { q, searchBox } = useListSearch('Search clients');
  const clients = usePages('listClients', { q }, { keepPrevious: true });
  const { openId, open } = useOpenItem('Client', clients, `${q}`);
  const [isAdding, setAdding] = useState(false);
  const add = { disabled: !usePermissions().can('createClient'), onPress: () => setAdding(true) };

  const empty = q ? (
    <EmptyState
      icon="magnify"
      title="No clients match"
      message="Try part of a name, e-mail address, phone number or brokerage."
    />
  ) : (
    <EmptyState
      icon="account-tie-outline"
      title="No clients yet"
      message="Add the agents you shoot for, or bring them over from another tool."
      action={{ ...add, label: 'Add a client' }}
    >
      <Button
        kind="text"
        label="Import a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );

  const list = (
    <>
      {searchBox}
      <PagedList
        from={clients}
        empty={empty}
        renderItem={(client) => (
          <ListCard
            title={client.name}
            subtitle={client.brokerage}
            selected={client.id === openId}
            onPress={() => open(client.id)}
          >
            <ClientContact client={client} />
          </ListCard>
        )}
      />
      <CreateButton {...add} label="New client" />
      {isAdding && <ClientSheet onSaved={({ id }) => open(id)} onClose={() => setAdding(false)} />}
    </>
  );
  return (
    <ListBeside list={list} detail={openId ? <ClientView key={openId} id={openId} /> : NONE_OPEN} />
  );
}
