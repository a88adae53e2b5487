import { portalTable, type DeliveredFile, type PortalJobDetail } from '@dormer/domain';
import { mdiCommentOutline } from '@mdi/js';
import type { SyntheticEvent } from 'react';
import { Field, Form } from '../../components/Form';
import { Sheet } from '../../components/Sheet';
import { Fact } from '../../components/Surfaces';
import { toast } from '../../components/Toasts';
import { useDraft } from '../../hooks/useDraft';
import { useKept } from '../../hooks/useKept';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { forgetKept } from '../../services/storage';
import styles from './Gallery.module.css';

const revisionDraft = portalTable.askForRevision.input.pick({ notes: true });

interface Props {
  job: PortalJobDetail;
  photo: DeliveredFile;
  onClose(): void;
}

export function RevisionSheet({ job, photo, onClose }: Props) {
  const company = useStorefront();
  const isOpen = job.revisingFileIds.includes(photo.id);
  const asked = job.revisionNotes[photo.id];
  const keptAs = `revision ${photo.id}`;
  const [unsent, keep] = useKept(keptAs, '');
  const draft = useDraft(revisionDraft, { notes: unsent }, async ({ notes }) => {
    await perform('askForRevision', { id: job.id, fileId: photo.id, notes });
    forgetKept(keptAs);
    onClose();
    toast(`Your request has gone to ${company.name}`);
  });
  return (
    <Sheet title={isOpen ? 'Your request' : 'Ask for a change'} onClose={onClose}>
      <img className={styles.revised} src={photo.previews?.thumbnail} alt={photo.name} />
      {asked && <Fact icon={mdiCommentOutline}>{asked}</Fact>}
      <Form draft={draft} submitLabel={isOpen ? 'Add to request' : 'Send request'}>
        <Field
          label={isOpen ? 'Anything to add?' : 'What should change?'}
          hint="For example: remove the bins by the garage."
          rows={3}
          {...draft.field('notes')}
          onInput={({ currentTarget }: SyntheticEvent<{ value: string }>) =>
            keep(currentTarget.value)
          }
        />
      </Form>
    </Sheet>
  );
}
