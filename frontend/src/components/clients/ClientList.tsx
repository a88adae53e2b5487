import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { usePermissions } from '../../hooks/useMembership';
import { usePages } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { space } from '../../styles/theme';
import { Button, CreateButton } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { centred } from '../common/Page';
import { PagedList } from '../common/PagedList';
import { SearchBox } from '../common/SearchBox';
import { EmptyState } from '../common/States';
import { ClientContact } from './ClientContact';
import { ClientSheet } from './ClientSheet';

export function ClientList({
  selectedId,
  onOpen,
}: {
  selectedId?: string;
  onOpen(id: string): void;
}) {
  const go = useGo();
  const [search, setSearch] = useState('');
  const [isAdding, setAdding] = useState(false);
  const q = useDebounced(search.trim());
  const clients = usePages('listClients', { q }, { keepPrevious: true });
  const add = { disabled: !usePermissions().can('createClient'), onPress: () => setAdding(true) };

  const empty = q ? (
    <EmptyState
      icon="account-search-outline"
      title="No client matches"
      message="Try part of a name, e-mail address, phone number or brokerage."
    />
  ) : (
    <EmptyState
      icon="account-tie-outline"
      title="No clients yet"
      message="Add the agents you shoot for, or bring them over from another tool."
      action={{ ...add, label: 'Add a client' }}
    >
      <Button kind="text" label="Import a spreadsheet" onPress={() => go.navigate('Import')} />
    </EmptyState>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchBox label="Search clients" value={search} onChange={setSearch} />
      </View>
      <PagedList
        from={clients}
        empty={empty}
        renderItem={(client) => (
          <ListCard
            title={client.name}
            subtitle={client.brokerage}
            selected={client.id === selectedId}
            onPress={() => onOpen(client.id)}
          >
            <ClientContact client={client} />
          </ListCard>
        )}
      />
      <CreateButton {...add} label="New client" />
      {isAdding && (
        <ClientSheet onSaved={({ id }) => onOpen(id)} onClose={() => setAdding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { ...centred('medium'), paddingHorizontal: space.md, paddingVertical: space.sm },
});
