import { plural, showBytes } from '@dormer/domain';
import { useState } from 'react';
import { useUploads } from '../../hooks/useUploads';
import { useAppDispatch } from '../../store/hooks';
import { cancelUploads, retryUploads } from '../../store/uploadQueue';
import { hasFailed, isPaused, needsFile, type QueuedUpload } from '../../store/uploads.slice';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Notice } from '../common/Notice';
import { Sheet } from '../common/Sheet';
import { UploadRows } from './UploadRows';

const ROWS_SHOWN = 50;

function summaryOf(uploads: QueuedUpload[]) {
  const going = uploads.filter((upload) => !hasFailed(upload));
  const stopped = uploads.length - going.length;
  const bytesLeft = going.reduce((sum, { file, offset }) => sum + file.bytes - offset, 0);
  const progress = going.some(isPaused)
    ? `${plural(going.length, 'upload')} waiting for a connection`
    : `Uploading ${plural(going.length, 'file')}${bytesLeft > 0 ? ` · ${showBytes(bytesLeft)} left` : ''}`;
  return [going.length > 0 && progress, stopped > 0 && `${plural(stopped, 'upload')} stopped`]
    .filter(Boolean)
    .join(' · ');
}

/** A strip under every screen for as long as there are uploads. */
export function UploadTray() {
  const uploads = useUploads();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [isOpen, setOpen] = useState(false);
  const stuck = uploads.filter(({ problem }) => problem);

  async function cancelAll() {
    const question = {
      title: `Cancel ${plural(uploads.length, 'upload')}?`,
      message: 'Files that have already arrived stay on their jobs.',
      action: 'Cancel uploads',
      dismiss: 'Keep them',
    };
    if (await confirm(question)) dispatch(cancelUploads(uploads));
  }

  return (
    <>
      <Notice
        banner
        icon="tray-arrow-up"
        tone={stuck.length === uploads.length ? 'warning' : 'info'}
        action={{ label: 'Show uploads', onPress: () => setOpen(true) }}
      >
        {summaryOf(uploads)}
      </Notice>
      {isOpen && (
        <Sheet
          title="Uploads"
          onClose={() => setOpen(false)}
          footer={
            <>
              <Button kind="text" label="Cancel all" onPress={cancelAll} />
              {!stuck.every(needsFile) && (
                <Button label="Retry all" onPress={() => dispatch(retryUploads(stuck))} />
              )}
            </>
          }
        >
          <UploadRows uploads={uploads} max={ROWS_SHOWN} />
        </Sheet>
      )}
    </>
  );
}
