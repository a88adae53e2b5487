import * as upload from '../controllers/upload.controller';
import { route } from './route';

export const uploadRoutes = [
  route('startUpload', upload.start),
  route('sendChunk', upload.receive),
  route('getUpload', upload.get),
  route('completeUpload', upload.complete),
  route('cancelUpload', upload.cancel),
];
