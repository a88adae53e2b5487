import type { Billing } from '@dormer/frontend/src/services/billing';
import type { Services } from '@dormer/frontend/src/services/services';

/** A store where every purchase goes through, and costs nothing. */
export const localBilling = ({ api, origin }: Services): Billing => ({
  status: async () => (await api.call('getCompany', {})).plan,
  async purchase() {
    const { portalSlug } = await api.call('getCompany', {});
    await fetch(`${origin}/dev/plan/${portalSlug}/active`, { method: 'POST' });
  },
});
