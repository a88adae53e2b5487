import { asCompany } from '../services/caller.service';
import {
  measureFinal,
  measureVideoWork,
  sizeFinal,
  sizePhotoWork,
} from '../services/sizing.service';
import { onWork } from './worker';

export const mediaWorkers = [
  onWork(sizePhotoWork, async (ctx, { id, companyId }) =>
    sizeFinal(await asCompany(ctx, companyId), id),
  ),
  onWork(measureVideoWork, async (ctx, { id, companyId }) =>
    measureFinal(await asCompany(ctx, companyId), id),
  ),
];
