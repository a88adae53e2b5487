import type { Plan } from '@dormer/domain';

/** The app stores' billing. */
export interface Billing {
  status(): Promise<Plan>;
  purchase(): Promise<void>;
}
