import {
  measureFinal,
  measureVideoWork,
  sizeFinal,
  sizePhotoWork,
} from '../services/sizing.service';
import { onCompanyWork } from './worker';

export const mediaWorkers = [
  onCompanyWork(sizePhotoWork, (ctx, { id }) => sizeFinal(ctx, id)),
  onCompanyWork(measureVideoWork, (ctx, { id }) => measureFinal(ctx, id)),
];
