import type { Invoice } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import { Fact } from '../common/Fact';
import { ListCard } from '../common/ListCard';
import { Txt } from '../common/Txt';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoicePill } from './InvoicePill';

interface Props {
  invoice: Invoice;
  selected?: boolean;
  onPress?(): void;
}

/** Pressing it opens the invoice, unless `onPress` says otherwise. */
export function InvoiceListCard({ invoice, selected, onPress }: Props) {
  const go = useGo();
  const money = useMoney();
  return (
    <ListCard
      title={invoice.billedTo.name}
      subtitle={invoice.number ?? 'Not sent'}
      selected={selected}
      onPress={onPress ?? (() => go.navigate('Invoice', { id: invoice.id }))}
      footer={
        <>
          <InvoicePill invoice={invoice} />
          <Txt bold>{money(invoice.total)}</Txt>
        </>
      }
    >
      <Fact icon="home-outline">{invoice.billedTo.address}</Fact>
      <InvoiceFacts invoice={invoice} />
    </ListCard>
  );
}
