import type { Company } from '../schemas/company.schema';
import type { JobLine } from '../schemas/job.schema';
import type { PortalJob } from '../schemas/portalJob.schema';
import { showMoney } from './money';

/** The line of an imported order whose row named no service. */
export const UNNAMED_ORDER = 'Imported order';

type Order = Pick<PortalJob, 'lines' | 'quoteTotal'>;

export const lineLabel = ({ name }: JobLine) => (name === UNNAMED_ORDER ? 'Shoot' : name);

/** An order that was imported without an amount was not free. */
export const isPriced = ({ lines, quoteTotal }: Order) =>
  quoteTotal > 0 || lines.some(({ serviceId }) => serviceId);

/** An order as its client reads it, in the portal and in mail. */
export function orderRows(
  order: Order,
  { currency, taxPercent }: Pick<Company, 'currency' | 'taxPercent'>,
): { label: string; value: string; strong?: boolean }[] {
  if (!isPriced(order)) return order.lines.map((line) => ({ label: lineLabel(line), value: '' }));
  return [
    ...order.lines.map((line) => ({
      label: lineLabel(line),
      value: showMoney(line.price, currency),
    })),
    {
      label: taxPercent > 0 ? 'Total before tax' : 'Total',
      value: showMoney(order.quoteTotal, currency),
      strong: true,
    },
  ];
}
