import { plural, type MediaFile } from '@dormer/domain';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useConfirm } from '../common/Confirm';

const named = ([first, ...rest]: MediaFile[]) =>
  first && rest.length === 0 ? first.name : plural(rest.length + 1, 'file');

const NAMES_SHOWN = 5;

function listed(files: MediaFile[]) {
  const names = files.slice(0, NAMES_SHOWN).map(({ name }) => name);
  return (
    names.join(', ') +
    (files.length > names.length ? ` and ${files.length - names.length} more` : '')
  );
}

const FIRST_PUBLISHING = {
  message: 'The client will get an e-mail with a link to the gallery.',
  action: 'Publish and e-mail',
};

/** What can be done to a job's finals, with the questions that go first. */
export function useFinalActions(jobId: string) {
  const perform = usePerform();
  const toast = useToast();
  const gallery = useRead('getJobGallery', { id: jobId }).data;
  const confirm = useConfirm();
  const these = (files: MediaFile[]) => ({ id: jobId, fileIds: files.map(({ id }) => id) });

  return {
    async publish(files: MediaFile[]) {
      const words = gallery?.mailedAt
        ? { message: `The client will see ${listed(files)}.`, action: 'Publish now' }
        : FIRST_PUBLISHING;
      if (!(await confirm({ ...words, title: `Publish ${named(files)}?`, harmless: true }))) return;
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
