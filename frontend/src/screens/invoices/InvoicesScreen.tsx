import { INVOICE_STATE_LABELS, invoiceState } from '@dormer/domain';
import { Chip, ChipBar } from '../../components/common/Chips';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { EmptyState } from '../../components/common/States';
import { useListSearch } from '../../components/common/useListSearch';
import { InvoiceListCard } from '../../components/invoices/InvoiceListCard';
import { InvoiceView } from '../../components/invoices/InvoiceView';
import { UnpaidTiles } from '../../components/invoices/UnpaidTiles';
import { useOpenItem } from '../../hooks/useOpenItem';
import { useParam } from '../../hooks/useParam';
import { usePages } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';

const NONE_OPEN = (
  <EmptyState
    icon="receipt-text-outline"
    tone="neutral"
    title="No invoice is open"
    message="An invoice’s lines, payment and reminders show here."
  />
);

export function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>) {
  const { q, searchBox } = useListSearch('Search number, client or address');
  const [state, setState] = useParam('show', invoiceState);
  const invoices = usePages('listInvoices', { state, q }, { keepPrevious: true });
  const { openId, open } = useOpenItem('Invoice', invoices, `${state} ${q}`);

  const empty =
    state || q ? (
      <EmptyState
        icon="magnify"
        title="No invoices match"
        message="Try another search or filter."
      />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title="No invoices yet"
        message="Open a job and choose Create invoice. Once sent, it reminds the client by itself."
        action={{ label: 'Choose a job', onPress: () => navigation.navigate('Pipeline') }}
      />
    );

  const list = (
    <>
      {searchBox}
      <ChipBar>
        {[undefined, ...invoiceState.options].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={option ? INVOICE_STATE_LABELS[option] : 'All'}
            selected={option === state}
            onPress={() => setState(option)}
          />
        ))}
      </ChipBar>
      <PagedList
        from={invoices}
        header={invoices.data?.[0] && <UnpaidTiles />}
        empty={empty}
        renderItem={(invoice) => (
          <InvoiceListCard
            invoice={invoice}
            selected={invoice.id === openId}
            onPress={() => open(invoice.id)}
          />
        )}
      />
    </>
  );
  return (
    <ListBeside
      list={list}
      detail={openId ? <InvoiceView key={openId} id={openId} /> : NONE_OPEN}
    />
  );
}
