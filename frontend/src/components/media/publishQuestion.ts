import { revisedPhotos, type JobDetail, type MediaFile, type RevisedPhoto } from '@dormer/domain';

const NAMES_SHOWN = 5;

function listed(words: string[]) {
  const rest = words.length - NAMES_SHOWN;
  return words.slice(0, NAMES_SHOWN).join(', ') + (rest > 0 ? ` and ${rest} more` : '');
}

const namesOf = (files: MediaFile[]) => listed(files.map(({ name }) => name));

const showRevised = ({ fix, old }: RevisedPhoto<MediaFile>) =>
  old ? `${fix.name} replaces the old ${old.name}` : `${fix.name} joins the gallery`;

export const FIRST_PUBLISHING = {
  message: 'The client will get an e-mail with a link to the gallery.',
  action: 'Publish and e-mail',
};

/** What publishing these files does to a gallery that the client already has. */
export function laterPublishing(files: MediaFile[], job: JobDetail) {
  const revised = revisedPhotos(
    files.map(({ id }) => id),
    job,
  );
  const added = files.filter(({ id }) => !revised.some(({ fix }) => fix.id === id));
  if (revised.length === 0) {
    const again = files.some((file) => file.replacedById) ? ' again, as before their change' : '';
    return { message: `The client will see ${namesOf(files)}${again}.`, action: 'Publish now' };
  }

  const replaces = revised.some(({ old }) => old);
  const sentences = [
    `The revised ${listed([...new Set(revised.map(showRevised))])}.`,
    replaces && 'What is replaced stays here, hidden from the client.',
    added.length > 0 && `The client will also see ${namesOf(added)}.`,
    `${job.clientName} gets an e-mail that the change is ready.`,
  ];
  return {
    message: sentences.filter(Boolean).join(' '),
    action: replaces ? 'Replace and e-mail' : 'Publish and e-mail',
  };
}
