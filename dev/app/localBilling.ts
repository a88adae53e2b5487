import type { Services } from '@dormer/frontend/src/services/services';

export const localBilling = (_services: Services): Services['billing'] => undefined;
