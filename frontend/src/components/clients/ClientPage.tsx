import { plural, showMoney, type ClientDetail } from '@dormer/domain';
import { useState } from 'react';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { dial, writeTo } from '../../utils/contact';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/Button';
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

export function ClientPage({ id }: { id: string }) {
  return (
    <Loaded from={useRead('getClient', { id })}>
      {(client) => (
        <Page key={id}>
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
  const { can } = usePermissions();
  const [isEditing, setEditing] = useState(false);
  const { name, brokerage, importedFrom, jobCount } = client;
  return (
    <Section>
      <Inline gap="md">
        <Avatar name={name} />
        <Stack fill>
          <Txt kind="title" role="heading" aria-level={2} selectable>
            {name}
          </Txt>
        </Stack>
        <IconButton
          icon="pencil-outline"
          label="Edit client"
          disabled={!can('updateClient')}
          onPress={() => setEditing(true)}
        />
      </Inline>
      <Stack gap="xs">
        {!!brokerage && <Fact icon="office-building-outline">{brokerage}</Fact>}
        <ClientContact client={client} />
        <Fact icon="camera-outline">{plural(jobCount, 'shoot')}</Fact>
        {!!importedFrom && <Fact icon="file-table-outline">{`Imported from ${importedFrom}`}</Fact>}
      </Stack>
      {isEditing && <ClientSheet client={client} onClose={() => setEditing(false)} />}
    </Section>
  );
}

function Actions({ client }: { client: ClientDetail }) {
  const go = useGo();
  const { can } = usePermissions();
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
      <ActionTile icon="email-outline" label="Write" onPress={() => writeTo(email)} />
    </Tiles>
  );
}

function Figures({ client }: { client: ClientDetail }) {
  const { currency } = useMembership().company;
  const { lifetimeRevenue, importedRevenue, unpaid } = client;
  const imported =
    importedRevenue > 0 ? `, and ${showMoney(importedRevenue, currency)} of imported history` : '';
  return (
    <Tiles>
      <FigureTile
        label="Lifetime revenue"
        value={showMoney(lifetimeRevenue, currency)}
        note={`Paid invoices${imported}`}
      />
      <FigureTile
        label="Unpaid"
        value={showMoney(unpaid, currency)}
        note="Sent and overdue invoices"
        tone={unpaid > 0 ? 'warning' : undefined}
      />
    </Tiles>
  );
}
