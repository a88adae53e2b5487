import { portalTable, type PortalJobDetail } from '@dormer/domain';
import type { SyntheticEvent } from 'react';
import { Field, Form } from '../../components/Form';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/Toasts';
import { useDraft } from '../../hooks/useDraft';
import { perform } from '../../services/api';
import { forgetKept, keep, readKept } from '../../services/storage';

const notesDraft = portalTable.setOwnAccessNotes.input.pick({ accessNotes: true });

export function AccessNotesSheet({ job, onClose }: { job: PortalJobDetail; onClose(): void }) {
  const keptAs = `access notes ${job.id}`;
  const accessNotes = readKept<string>(keptAs) ?? job.accessNotes ?? '';
  const draft = useDraft(notesDraft, { accessNotes }, async (values) => {
    await perform('setOwnAccessNotes', { id: job.id, ...values });
    forgetKept(keptAs);
    onClose();
    toast('Your access notes are saved');
  });
  return (
    <Sheet title="How do we get in?" onClose={onClose}>
      <Form draft={draft} submitLabel="Save notes">
        <Field
          label="Access notes"
          hint="A lockbox or gate code, or who will meet us. We tell your photographer."
          rows={3}
          {...draft.field('accessNotes')}
          onInput={({ currentTarget }: SyntheticEvent<{ value: string }>) =>
            keep(keptAs, currentTarget.value)
          }
        />
      </Form>
    </Sheet>
  );
}
