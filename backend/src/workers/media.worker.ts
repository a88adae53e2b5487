import {
  measureFinal,
  measureVideoWork,
  requeueStalledPhotos,
  sizeFinal,
  sizePhotoWork,
} from '../services/sizing.service';
import { onSchedule, onWork } from './worker';

export const mediaWorkers = [
  onWork(sizePhotoWork, sizeFinal),
  onWork(measureVideoWork, measureFinal),
  onSchedule('requeue_stalled_photos', '* * * * *', requeueStalledPhotos),
];
