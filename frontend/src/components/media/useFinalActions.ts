import { plural, type MediaFile } from '@dormer/domain';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useConfirm } from '../common/Confirm';
import { FIRST_PUBLISHING, laterPublishing } from './publishQuestion';

const named = ([first, ...rest]: MediaFile[]) =>
  first && rest.length === 0 ? first.name : plural(rest.length + 1, 'file');

/** What can be done to a job's finals, with the questions that go first. */
export function useFinalActions(jobId: string) {
  const perform = usePerform();
  const toast = useToast();
  const gallery = useRead('getJobGallery', { id: jobId }).data;
  const job = useRead('getJob', { id: jobId }).data;
  const confirm = useConfirm();
  const these = (files: MediaFile[]) => ({ id: jobId, fileIds: files.map(({ id }) => id) });

  return {
    async publish(files: MediaFile[]) {
      // Nothing is replaced unless the question could say so.
      const replaceRevised = !!job && !!gallery?.mailedAt;
      const words = replaceRevised ? laterPublishing(files, job) : FIRST_PUBLISHING;
      if (!(await confirm({ ...words, title: `Publish ${named(files)}?`, harmless: true }))) return;
      const { published, mailed } = await perform('publishFiles', {
        ...these(files),
        replaceRevised,
      });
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
