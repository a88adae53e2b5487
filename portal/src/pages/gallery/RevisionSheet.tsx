import { portalTable, type DeliveredFile } from '@dormer/domain';
import type { SyntheticEvent } from 'react';
import { Field, Form } from '../../components/Form';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/Toasts';
import { useDraft } from '../../hooks/useDraft';
import { forgetKept, useKept } from '../../hooks/useKept';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import styles from './Gallery.module.css';

const revisionDraft = portalTable.askForRevision.input.pick({ notes: true });

interface Props {
  jobId: string;
  photo: DeliveredFile;
  onClose(): void;
}

export function RevisionSheet({ jobId, photo, onClose }: Props) {
  const company = useStorefront();
  const keptAs = `revision ${photo.id}`;
  const [unsent, keep] = useKept(keptAs, '');
  const draft = useDraft(revisionDraft, { notes: unsent }, async ({ notes }) => {
    await perform('askForRevision', { id: jobId, fileId: photo.id, notes });
    forgetKept(keptAs);
    onClose();
    toast(`Your request has gone to ${company.name}`);
  });
  return (
    <Sheet title="Ask for a change" onClose={onClose}>
      <img className={styles.revised} src={photo.previews?.thumbnail} alt={photo.name} />
      <Form draft={draft} submitLabel="Send request">
        <Field
          label="What should change?"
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
