import { showMoney } from '@dormer/domain';
import { useMembership } from './useMembership';

/** Gives the function that shows an amount in the company's currency. */
export function useMoney() {
  const { currency } = useMembership().company;
  return (amount: number) => showMoney(amount, currency);
}
