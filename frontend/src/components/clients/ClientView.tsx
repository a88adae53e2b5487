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
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { ActionTile, FigureTile, Tiles } from '../common/Tiles';
import { Txt } from '../common/Txt';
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
    <Section>
      <Inline gap="md">
        <Avatar name={name} />
        <Stack fill>
          <Txt kind="headline" role="heading" aria-level={2} selectable>
            {name}
          </Txt>
        </Stack>
      </Inline>
      <Stack gap="xs">
        {!!brokerage && <Fact icon="office-building-outline">{brokerage}</Fact>}
        <ClientContact client={client} />
        <Fact icon="camera-outline">{plural(jobCount, 'shoot')}</Fact>
        {!!importedFrom && <Fact icon="file-table-outline">{`Imported from ${importedFrom}`}</Fact>}
      </Stack>
    </Section>
  );
}

function Actions({ client }: { client: ClientDetail }) {
  const go = useGo();
  const { can } = usePermissions();
  const [isEditing, setEditing] = useState(false);
  const { id, email, phone } = client;
  return (
    <Tiles>
      <ActionTile
        icon="calendar-plus"
        label="New job"
        disabled={!can('createJob')}
        onPress={() => go.navigate('NewJob', { clientId: id })}
      />
      {!!phone && <ActionTile icon="phone-outline" label="Call" onPress={() => dial(phone)} />}
      <ActionTile icon="email-outline" label="E-mail" onPress={() => writeTo(email)} />
      <ActionTile
        icon="pencil-outline"
        label="Edit client"
        disabled={!can('updateClient')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </Tiles>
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
