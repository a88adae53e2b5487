import { plural, type MediaFile } from '@dormer/domain';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useConfirm } from '../common/Confirm';

const named = ([first, ...rest]: MediaFile[]) =>
  first && rest.length === 0 ? first.name : plural(rest.length + 1, 'file');

/** What can be done to a job's finals, with the questions that go first. */
export function useFinalActions(jobId: string) {
  const perform = usePerform();
  const toast = useToast();
  const gallery = useRead('getJobGallery', { id: jobId }).data;
  const confirm = useConfirm();
  const these = (files: MediaFile[]) => ({ id: jobId, fileIds: files.map(({ id }) => id) });

  return {
    async publish(files: MediaFile[]) {
      const question = {
        title: `Publish ${named(files)}?`,
        message: 'The client will get an e-mail with a link to the gallery.',
        action: 'Publish and e-mail',
        harmless: true,
      };
      if (!gallery?.mailedAt && !(await confirm(question))) return;
      const { published, mailed } = await perform('publishFiles', these(files));
      toast(`Published ${plural(published, 'file')}${mailed ? ' and e-mailed the client' : ''}`);
    },

    async unpublish(files: MediaFile[]) {
      await perform('unpublishFiles', these(files));
      toast(`The client can no longer see ${named(files)}`);
    },

    async makeCover({ id, name }: MediaFile) {
      await perform('arrangeGallery', { id: jobId, coverId: id });
      toast(`${name} is the cover`);
    },

    async remove(files: MediaFile[]) {
      const question = {
        title: `Delete ${named(files)}?`,
        message: files.some(({ published }) => published)
          ? 'The client will lose access too. This cannot be undone.'
          : 'This cannot be undone.',
        action: 'Delete',
      };
      if (await confirm(question)) await perform('removeFinals', these(files));
    },
  };
}
