import { invoiceTitle, showMoney, type PortalJobDetail } from '@dormer/domain';
import { mdiReceiptTextOutline } from '@mdi/js';
import { LinkButton } from '../../components/Button';
import { Section } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { InvoicePill, InvoiceStanding } from '../invoices/InvoiceStanding';

export function JobInvoice({ job: { invoice } }: { job: PortalJobDetail }) {
  const { currency } = useStorefront();
  if (!invoice) return null;
  return (
    <Section title={invoiceTitle(invoice)} icon={mdiReceiptTextOutline}>
      <div className="inline wrap spread">
        <div className="stack tight">
          <p className="inline wrap">
            <strong>{showMoney(invoice.total, currency)}</strong>
            <InvoicePill invoice={invoice} />
          </p>
          <InvoiceStanding invoice={invoice} />
        </div>
        <LinkButton kind="outlined" href={`/invoices/${invoice.id}`}>
          Open invoice
        </LinkButton>
      </div>
    </Section>
  );
}
