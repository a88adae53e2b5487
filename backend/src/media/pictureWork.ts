import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { sizePhoto } from './photoSizes';
import { watermark } from './watermark';

// The two more fill the gaps between a picture's steps.
const sizing = pLimit(availableParallelism() + 2);
// Someone is waiting for a watermark, so it does not queue behind a shoot.
const marking = pLimit(availableParallelism());

/** Everything that keeps a processor busy with a picture. */
export const pictureWork = {
  sizePhoto: (path: string) => sizing(sizePhoto, path),
  watermark: (jpeg: Buffer) => marking(watermark, jpeg),
};
