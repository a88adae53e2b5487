import { invoiceTitle, isUnpaid, showMoney } from '@dormer/domain';
import { mdiReceiptTextOutline } from '@mdi/js';
import { Address } from '../../components/Address';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/States';
import { Fact, Page } from '../../components/Surfaces';
import { usePages } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { InvoicePill, InvoiceStanding } from './InvoiceStanding';

export function InvoicesPage() {
  const { name, currency } = useStorefront();
  return (
    <Page title="Invoices" width="wide">
      <CardList
        from={usePages('listOwnInvoices', {}, isUnpaid)}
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
            <Address as="h2">{invoice.billedTo.address}</Address>
            <Fact icon={mdiReceiptTextOutline}>{invoiceTitle(invoice)}</Fact>
            <InvoiceStanding invoice={invoice} />
            <div className="inline wrap spread">
              <InvoicePill invoice={invoice} />
              <strong>{showMoney(invoice.total, currency)}</strong>
            </div>
          </>
        )}
      </CardList>
    </Page>
  );
}
