import type { Client } from '@dormer/domain';
import { useState } from 'react';
import { useDebounced } from '../../hooks/useDebounced';
import { useRead } from '../../hooks/useRead';
import { ClientSheet } from '../clients/ClientSheet';
import { Button } from '../common/Button';
import { OptionRow } from '../common/OptionSheet';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { Inline, Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { Txt } from '../common/Txt';
import type { FieldProps } from '../form/field';
import { PickerField } from '../form/PickerField';

type Props = Omit<FieldProps<string>, 'label'>;

export function ClientField({ value, onChange, error, booked }: Props & { booked?: Client }) {
  const isAsBooked = value === booked?.id;
  const other = useRead('getClient', value && !isAsBooked ? { id: value } : null).data;
  const chosen = isAsBooked ? booked : other;
  const [isAdding, setAdding] = useState(false);
  return (
    <Stack gap="xs">
      <PickerField label="Client" value={chosen?.name} error={error}>
        {(close) => <ClientSearch value={value} onChange={onChange} onClose={close} />}
      </PickerField>
      <Inline>
        <Button
          kind="text"
          icon="account-plus-outline"
          label="New client"
          onPress={() => setAdding(true)}
        />
      </Inline>
      {isAdding && (
        <ClientSheet onSaved={({ id }) => onChange(id)} onClose={() => setAdding(false)} />
      )}
    </Stack>
  );
}

function ClientSearch({ value, onChange, onClose }: Props & { onClose(): void }) {
  const [search, setSearch] = useState('');
  const clients = useRead('listClients', { q: useDebounced(search) }, { keepPrevious: true });
  return (
    <Sheet
      title="Client"
      onClose={onClose}
      header={<SearchBox label="Search clients" value={search} onChange={setSearch} />}
    >
      <Loaded from={clients}>
        {({ items, nextCursor }) => (
          <Stack gap="none">
            {items.map(({ id, name, email, brokerage }) => (
              <OptionRow
                key={id}
                label={name}
                detail={brokerage ?? email}
                selected={id === value}
                onPress={() => {
                  onClose();
                  onChange(id);
                }}
              />
            ))}
            {items.length === 0 && (
              <Txt muted>{search ? 'No client matches.' : 'There are no clients yet.'}</Txt>
            )}
            {nextCursor && <Txt muted>Search to find the rest.</Txt>}
          </Stack>
        )}
      </Loaded>
    </Sheet>
  );
}
