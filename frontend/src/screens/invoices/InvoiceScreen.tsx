import { InvoiceView } from '../../components/invoices/InvoiceView';
import type { ScreenProps } from '../../navigation/screen';

export function InvoiceScreen({ route }: ScreenProps<'Invoice'>) {
  return <InvoiceView id={route.params.id} />;
}
