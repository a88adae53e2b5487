import { plural, type ClientDetail } from '@dormer/domain';
import { useState } from 'react';
import { usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { dial, writeTo } from '../../utils/contact';
import { Avatar } from '../common/Avatar';
import { Fact } from '../common/Fact';
import { Page } from '../common/Page';
import { Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { SummaryCard } from '../common/SummaryCard';
import { ActionTiles, FigureTile, Tiles } from '../common/Tiles';
import { ClientContact } from './ClientContact';
import { ClientHistory } from './ClientHistory';
import { ClientSheet } from './ClientSheet';

export function ClientView({ id }: { id: string }) {
  return (
    <Loaded from={useRead('getClient', { id })}>
      {(client) => (
        <Page>
          <Summary client={client} />
          <Actions client={client} />
          <Figures client={client} />
          <ClientHistory clientId={id} />
        </Page>
      )}
    </Loaded>
  );
}

function Summary({ client }: { client: ClientDetail }) {
  const { name, brokerage, importedFrom, jobCount } = client;
  return (
    <SummaryCard title={name} pill={<Avatar name={name} />}>
      <Stack gap="xs">
        {!!brokerage && <Fact icon="office-building-outline">{brokerage}</Fact>}
        <ClientContact client={client} />
        <Fact icon="camera-outline">{plural(jobCount, 'shoot')}</Fact>
        {!!importedFrom && <Fact icon="file-table-outline">{`Imported from ${importedFrom}`}</Fact>}
      </Stack>
    </SummaryCard>
  );
}

function Actions({ client }: { client: ClientDetail }) {
  const go = useGo();
  const { can } = usePermissions();
  const [isEditing, setEditing] = useState(false);
  const { id, email, phone } = client;
  return (
    <>
      <ActionTiles
        actions={[
          {
            icon: 'calendar-plus',
            label: 'New job',
            disabled: !can('createJob'),
            onPress: () => go.navigate('NewJob', { clientId: id }),
          },
          !!phone && { icon: 'phone-outline', label: 'Call', onPress: () => dial(phone) },
          { icon: 'email-outline', label: 'E-mail', onPress: () => writeTo(email) },
          {
            icon: 'pencil-outline',
            label: 'Edit client',
            disabled: !can('updateClient'),
            onPress: () => setEditing(true),
          },
        ]}
      />
      {isEditing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </>
  );
}

function Figures({ client }: { client: ClientDetail }) {
  const money = useMoney();
  const { lifetimeRevenue, importedRevenue, unpaid } = client;
  const imported = importedRevenue > 0 ? `, and ${money(importedRevenue)} of imported history` : '';
  return (
    <Tiles>
      <FigureTile
        label="Lifetime revenue"
        value={money(lifetimeRevenue)}
        note={`Paid invoices${imported}`}
      />
      <FigureTile
        label="Outstanding"
        value={money(unpaid)}
        note="Sent and overdue invoices"
        tone={unpaid > 0 ? 'warning' : undefined}
      />
    </Tiles>
  );
}
