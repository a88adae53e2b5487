import { INVOICE_STATE_LABELS, invoiceState, type InvoiceState } from '@dormer/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipBar } from '../../components/common/Chips';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { SearchBox } from '../../components/common/SearchBox';
import { Stack } from '../../components/common/Stack';
import { EmptyState } from '../../components/common/States';
import { InvoiceListCard } from '../../components/invoices/InvoiceListCard';
import { InvoiceView } from '../../components/invoices/InvoiceView';
import { UnpaidTiles } from '../../components/invoices/UnpaidTiles';
import { useDebounced } from '../../hooks/useDebounced';
import { usePages } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';
import { space } from '../../styles/theme';

export default function InvoicesScreen({ navigation }: ScreenProps<'Invoices'>) {
  const { isDesk } = useWidth();
  const [search, setSearch] = useState('');
  const [state, setState] = useState<InvoiceState>();
  const [openId, setOpenId] = useState<string>();
  const q = useDebounced(search.trim()) || undefined;
  const invoices = usePages('listInvoices', { state, q }, { keepPrevious: true });

  // Chosen once, so that a change in the list never swaps the invoice under the owner's hand.
  const [newest] = invoices.data ?? [];
  if (newest && !openId) setOpenId(newest.id);

  const empty =
    state || q ? (
      <EmptyState icon="magnify" title="No invoices match" message="Try another search or state." />
    ) : (
      <EmptyState
        icon="receipt-text-outline"
        title="No invoices yet"
        message="Open a job and choose Create invoice. Once sent, it reminds the client by itself."
        action={{ label: 'Choose a job', onPress: () => navigation.navigate('Pipeline') }}
      />
    );

  const list = (
    <Stack fill gap="xs">
      <View style={styles.search}>
        <SearchBox label="Search number, client or address" value={search} onChange={setSearch} />
      </View>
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
        header={newest && <UnpaidTiles />}
        empty={empty}
        renderItem={(invoice) => (
          <InvoiceListCard
            invoice={invoice}
            selected={isDesk && invoice.id === openId}
            onPress={isDesk ? () => setOpenId(invoice.id) : undefined}
          />
        )}
      />
    </Stack>
  );
  return <ListBeside list={list} detail={openId && <InvoiceView key={openId} id={openId} />} />;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.sm },
});
