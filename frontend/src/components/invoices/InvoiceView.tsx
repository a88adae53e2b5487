import {
  amountOfLine,
  invoiceTitle,
  showQuantity,
  type Invoice,
  type InvoiceDetail,
} from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { Fact } from '../common/Fact';
import { Page } from '../common/Page';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { SummaryCard } from '../common/SummaryCard';
import { Txt } from '../common/Txt';
import { InvoiceActions } from './InvoiceActions';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoicePill } from './InvoicePill';
import { MarkPaidButton } from './MarkPaidButton';
import { ReminderLog } from './ReminderLog';
import { SendInvoiceButton } from './SendInvoiceButton';
import { TotalRows } from './TotalRows';

export function InvoiceView({ id }: { id: string }) {
  return (
    <Loaded from={useRead('getInvoice', { id })}>
      {(invoice) => (
        <Page>
          <Summary invoice={invoice} />
          <InvoiceActions invoice={invoice} />
          <Lines invoice={invoice} />
          <Parties invoice={invoice} />
          {invoice.sentAt && <ReminderLog invoice={invoice} />}
        </Page>
      )}
    </Loaded>
  );
}

function Summary({ invoice }: { invoice: InvoiceDetail }) {
  const money = useMoney();
  return (
    <SummaryCard title={invoiceTitle(invoice)} pill={<InvoicePill invoice={invoice} />}>
      <Stack gap="xs">
        <Fact icon="account-tie-outline">{invoice.billedTo.name}</Fact>
        <InvoiceFacts invoice={invoice} />
        {invoice.paymentRef && <Fact icon="pound">{invoice.paymentRef}</Fact>}
      </Stack>
      <Inline wrap spread>
        <Txt kind="display">{money(invoice.total)}</Txt>
        <SendInvoiceButton invoice={invoice} />
        <MarkPaidButton invoice={invoice} />
      </Inline>
    </SummaryCard>
  );
}

function Lines({ invoice }: { invoice: Invoice }) {
  const { currency } = useMembership().company;
  const money = useMoney();
  return (
    <Section title="Lines" icon="format-list-bulleted" rows>
      {invoice.lines.map((line, index) => (
        <Row
          key={index}
          title={line.label}
          subtitle={showQuantity(line, currency)}
          trailing={money(amountOfLine(line))}
        />
      ))}
      <TotalRows totals={invoice} />
    </Section>
  );
}

function Parties({ invoice: { billedTo, clientEmail, clientId, jobId } }: { invoice: Invoice }) {
  const go = useGo();
  return (
    <Section title="Billed to" icon="card-account-mail-outline" rows>
      <Row
        icon="account-tie-outline"
        title={billedTo.name}
        subtitle={[billedTo.brokerage, clientEmail].filter(Boolean).join('\n')}
        onPress={() => go.navigate('Client', { id: clientId })}
      />
      <Row
        icon="home-outline"
        title={billedTo.address}
        onPress={() => go.navigate('Job', { id: jobId })}
      />
    </Section>
  );
}
