import { decimalsOf, Refusal } from '@dormer/domain';
import type { CompanyContext } from '../context';
import * as currencyModel from '../models/currency.model';
import { announce } from './write';

/** Prices keep their face value: 250.00 dollars become 250 yen, not 25,000. */
export async function changeCurrency(tx: CompanyContext, from: string, to: string) {
  if (await currencyModel.hasInvoices(tx)) {
    throw Refusal.ofField(
      'CURRENCY_FIXED',
      'currency',
      'The currency cannot change once there is an invoice.',
    );
  }
  const shift = decimalsOf(to) - decimalsOf(from);
  if (shift === 0) return;
  await currencyModel.shiftAmounts(tx, shift);
  await announce(tx, 'service.updated', {});
  await announce(tx, 'job.updated', {});
}
