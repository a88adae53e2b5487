import { plural, showBytes } from '@dormer/domain';
import { memo } from 'react';
import { useToast } from '../../hooks/usePerform';
import { pickDocuments } from '../../services/files/pickFiles';
import { useAppDispatch } from '../../store/hooks';
import { cancelUploads, resumeUploads, retryUploads } from '../../store/uploadQueue';
import { hasFailed, isPaused, needsFile, type QueuedUpload } from '../../store/uploads.slice';
import { IconButton } from '../common/Button';
import { Meter } from '../common/Meter';
import { Notice } from '../common/Notice';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

function statusOf(upload: QueuedUpload) {
  const { file, offset, uploadId, fileKey, problem } = upload;
  const progress = `${showBytes(offset)} of ${showBytes(file.bytes)}`;
  if (isPaused(upload)) return `${progress} · waiting for a connection`;
  if (needsFile(upload)) return `${progress} · waiting for the file`;
  if (problem) return Object.values(problem.details?.fields ?? {})[0] ?? problem.message;
  if (fileKey) return 'Uploaded · waiting for its place in the order';
  return uploadId ? progress : `${showBytes(file.bytes)} · waiting`;
}

const UploadRow = memo(function UploadRow({ upload }: { upload: QueuedUpload }) {
  const dispatch = useAppDispatch();
  const { name, bytes } = upload.file;
  const isRefused = hasFailed(upload) && !needsFile(upload);
  return (
    <Inline gap="xs">
      <Stack fill gap="xs">
        <Txt kind="small" bold numberOfLines={1}>
          {name}
        </Txt>
        {!isRefused && <Meter label={name} share={upload.offset / bytes} />}
        <Txt kind="caption" muted {...(isRefused && { tone: 'danger', role: 'alert' })}>
          {statusOf(upload)}
        </Txt>
      </Stack>
      {upload.problem && !needsFile(upload) && (
        <IconButton
          icon="refresh"
          label={`Retry ${name}`}
          onPress={() => dispatch(retryUploads([upload]))}
        />
      )}
      <IconButton
        icon="close"
        label={`Cancel ${name}`}
        onPress={() => dispatch(cancelUploads([upload]))}
      />
    </Inline>
  );
});

/** Progress rows for the first `max` uploads, and a count of the rest. */
export function UploadRows({ uploads, max }: { uploads: QueuedUpload[]; max: number }) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const missing = uploads.filter(needsFile).length;

  async function chooseAgain() {
    const others = dispatch(resumeUploads(await pickDocuments({ multiple: true }))).length;
    if (others > 0)
      toast(`Left out ${plural(others, 'file')} that changed or had not been chosen.`);
  }

  return (
    <>
      {missing > 0 && (
        <Notice tone="warning" action={{ label: 'Choose again', onPress: chooseAgain }}>
          {`Choose the same ${missing === 1 ? 'file' : plural(missing, 'file')} to carry on.`}
        </Notice>
      )}
      {uploads.slice(0, max).map((upload) => (
        <UploadRow key={upload.id} upload={upload} />
      ))}
      {uploads.length > max && (
        <Txt kind="small" muted>
          and {plural(uploads.length - max, 'more file')}
        </Txt>
      )}
    </>
  );
}
