import type { Services } from '@dormer/frontend/src/services/services';

export const localPush: Services['push'] = undefined;
