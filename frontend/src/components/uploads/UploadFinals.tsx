import { MAX_FILE_BYTES, showBytes } from '@dormer/domain';
import { UploadZone } from './UploadZone';

export function UploadFinals({ jobId, editTaskId }: { jobId: string; editTaskId?: string }) {
  return (
    <UploadZone
      target={{ call: 'addFinal', jobId, editTaskId }}
      noun="finals"
      hint={`JPEG, PNG, TIFF, WebP, MP4, MOV or PDF, up to ${showBytes(MAX_FILE_BYTES)} each.`}
    />
  );
}
