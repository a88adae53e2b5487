import type { Invoice } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { Fact } from '../common/Fact';
import { ListCard } from '../common/ListCard';
import { Txt } from '../common/Txt';
import { InvoiceFacts } from './InvoiceFacts';
import { InvoicePill } from './InvoicePill';

interface Props {
  invoice: Invoice;
  selected?: boolean;
  onPress(): void;
}

export function InvoiceListCard({ invoice, selected, onPress }: Props) {
  const money = useMoney();
  return (
    <ListCard
      title={invoice.billedTo.name}
      subtitle={invoice.number ?? 'Not sent'}
      selected={selected}
      onPress={onPress}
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
