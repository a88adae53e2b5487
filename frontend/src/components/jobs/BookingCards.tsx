import { isOwner, showDuration, showWhen, STAGE_LABELS, type JobDetail } from '@dormer/domain';
import { Divider } from 'react-native-paper';
import { useMembership } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import { Avatar } from '../common/Avatar';
import { Fact } from '../common/Fact';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

export function ClientCard({ job: { client } }: { job: JobDetail }) {
  const go = useGo();
  const open = isOwner(useMembership().member)
    ? () => go.navigate('Client', { id: client.id })
    : undefined;
  return (
    <Section title="Client" icon="account-tie-outline" rows>
      <Row
        leading={<Avatar name={client.name} />}
        title={client.name}
        subtitle={client.brokerage}
        onPress={open}
      />
      <Stack gap="xs">
        <Fact icon="email-outline">{client.email}</Fact>
        {client.phone && <Fact icon="phone-outline">{client.phone}</Fact>}
      </Stack>
    </Section>
  );
}

/** The summary names the services, so this is only for those who see prices. */
export function ServicesCard({ job }: { job: JobDetail }) {
  const money = useMoney();
  if (job.quoteTotal === undefined) return null;
  return (
    <Section title="Services" icon="tag-outline" rows>
      {job.lines.map(({ name, price, durationMin }, index) => (
        <Row
          key={index}
          title={name}
          subtitle={durationMin ? showDuration(durationMin) : null}
          trailing={price !== undefined && money(price)}
        />
      ))}
      <Stack gap="sm">
        <Divider />
        <Inline spread>
          <Txt bold>Quote, before tax</Txt>
          <Txt bold>{money(job.quoteTotal)}</Txt>
        </Inline>
      </Stack>
    </Section>
  );
}

const ORIGINS = {
  team: 'Booked by the team',
  portal: 'Booked by the client, in the portal',
  assistant: 'Booked by the client, with the assistant',
  import: 'Imported from a spreadsheet',
};

export function StageHistoryCard({ job }: { job: JobDetail }) {
  const { timeZone } = useMembership().company;
  return (
    <Section title="Stage history" icon="history" rows>
      {[...job.stageEvents].reverse().map(({ id, from, to, byName, at }) => (
        <Row
          key={id}
          title={`${STAGE_LABELS[from]} to ${to}`}
          subtitle={`${byName ?? job.clientName} · ${showWhen(at, timeZone)}`}
        />
      ))}
      <Row title={ORIGINS[job.source]} />
    </Section>
  );
}
