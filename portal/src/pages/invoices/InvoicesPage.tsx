import { invoiceTitle, showMoney } from '@dormer/domain';
import { mdiReceiptTextOutline } from '@mdi/js';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/States';
import { Fact, Page } from '../../components/Surfaces';
import { usePages } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { InvoicePill, InvoiceStanding } from './InvoiceStanding';

export default function InvoicesPage() {
  const { name, currency } = useStorefront();
  return (
    <Page title="Invoices">
      <CardList
        from={usePages('listOwnInvoices', {})}
        linkOf={({ id }) => `/invoices/${id}`}
        empty={
          <EmptyState
            icon={mdiReceiptTextOutline}
            title="No invoices"
            message={`When ${name} sends you an invoice, you can see and pay it here.`}
          />
        }
      >
        {(invoice) => (
          <>
            <h2>{invoice.billedTo.address}</h2>
            <Fact icon={mdiReceiptTextOutline}>{invoiceTitle(invoice)}</Fact>
            <InvoiceStanding invoice={invoice} />
            <div className="inline spread">
              <InvoicePill invoice={invoice} />
              <strong>{showMoney(invoice.total, currency)}</strong>
            </div>
          </>
        )}
      </CardList>
    </Page>
  );
}
