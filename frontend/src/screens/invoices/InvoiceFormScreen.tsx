import { invoiceDraft, invoiceTotals, PAYMENT_TERM_DAYS, type Invoice } from '@dormer/domain';
import { Section } from '../../components/common/Section';
import { Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { DayField } from '../../components/form/DateFields';
import { FormPage } from '../../components/form/FormFrames';
import { SwitchField } from '../../components/form/SwitchField';
import { asTypedLine, InvoiceLineFields } from '../../components/invoices/InvoiceLineFields';
import { TotalRows } from '../../components/invoices/TotalRows';
import { useDraft } from '../../hooks/useDraft';
import { useMoney } from '../../hooks/useMoney';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useGo, type ScreenProps } from '../../navigation/screen';

export function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>) {
  return (
    <Loaded from={useRead('getInvoice', { id: route.params.id })}>
      {(invoice) => <InvoiceForm invoice={invoice} />}
    </Loaded>
  );
}

function InvoiceForm({ invoice }: { invoice: Invoice }) {
  const go = useGo();
  const money = useMoney();
  const perform = usePerform();
  const initial = {
    lines: invoice.lines.map(asTypedLine),
    dueAt: invoice.dueAtChosen ? invoice.dueAt : null,
  };
  const draft = useDraft(invoiceDraft, initial, async (values) => {
    await perform('updateInvoice', { ...values, id: invoice.id });
    go.goBack();
  });
  const { lines, dueAt } = draft.values;
  const countable = lines.filter(({ qty, unit }) => Number.isSafeInteger(qty * unit));
  const totals = invoiceTotals(countable, invoice.taxPercent);

  return (
    <FormPage
      draft={draft}
      call="updateInvoice"
      submitLabel="Save draft"
      side={
        <Section title="Payment term" icon="calendar-clock-outline">
          <SwitchField
            label={`Due ${PAYMENT_TERM_DAYS} days after it is sent`}
            value={dueAt === null}
            onChange={(isUsual) => draft.set('dueAt', isUsual ? null : invoice.dueAt)}
          />
          {dueAt !== null && <DayField label="Due date" {...draft.field('dueAt')} />}
        </Section>
      }
      summary={<Txt bold>Total {money(totals.total)}</Txt>}
    >
      <Section title="Lines" icon="format-list-bulleted">
        <InvoiceLineFields draft={draft} />
        <TotalRows totals={totals} />
      </Section>
    </FormPage>
  );
}
