import { canBeCover, mayRemoveFinal, type MediaFile } from '@dormer/domain';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { saveFile } from '../../services/files/saveFile';
import { IconButton } from '../common/Button';
import { useFinalActions } from './useFinalActions';

export function LightboxActions({ file }: { file: MediaFile }) {
  const { member } = useMembership();
  const { may, can } = usePermissions();
  const tasks = useRead('getJob', { id: file.jobId }).data?.editTasks ?? [];
  const actions = useFinalActions(file.jobId);
  return (
    <>
      <IconButton
        icon="download"
        label="Download original"
        onPress={() => saveFile(file.downloadUrl)}
      />
      {may('arrangeGallery') && (
        <IconButton
          icon="star-outline"
          label="Make cover"
          disabled={!can('arrangeGallery') || !canBeCover(file)}
          onPress={() => actions.makeCover(file)}
        />
      )}
      {mayRemoveFinal(member, file, tasks) && (
        <IconButton
          icon="delete-outline"
          label="Delete file"
          disabled={!can('removeFinals')}
          onPress={() => actions.remove([file])}
        />
      )}
    </>
  );
}
