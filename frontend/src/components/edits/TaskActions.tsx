import { taskStateAt, type EditTask } from '@dormer/domain';
import { useState } from 'react';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { Button } from '../common/Button';
import { CommitSheet, DeclineSheet } from './AnswerSheets';
import { ReassignSheet } from './AssignSheets';

const SHEETS = { assign: ReassignSheet, commit: CommitSheet, decline: DeclineSheet };

/** The buttons of an open task: its editor answers it, and an owner gives it out. */
export function TaskActions({ task, onUpload }: { task: EditTask; onUpload?(): void }) {
  const { member } = useMembership();
  const { may, can } = usePermissions();
  const [open, setOpen] = useState<keyof typeof SHEETS>();
  const state = taskStateAt(task, useNow());
  const isMine = task.editorId === member.id;
  const OpenSheet = open && SHEETS[open];
  return (
    <>
      {isMine && state === 'assigned' && (
        <Button label="Commit" disabled={!can('commitTask')} onPress={() => setOpen('commit')} />
      )}
      {isMine && onUpload && (
        <Button
          kind={state === 'assigned' ? 'outlined' : 'primary'}
          label="Upload"
          onPress={onUpload}
        />
      )}
      {isMine && state === 'committed' && (
        <Button
          kind="text"
          label="Change time"
          disabled={!can('commitTask')}
          onPress={() => setOpen('commit')}
        />
      )}
      {isMine && (
        <Button
          kind="text"
          label="Decline"
          disabled={!can('declineTask')}
          onPress={() => setOpen('decline')}
        />
      )}
      {may('updateTask') && (
        <Button
          kind={task.editorId ? 'outlined' : 'primary'}
          label={task.editorId ? 'Reassign or change' : 'Assign'}
          disabled={!can('updateTask')}
          onPress={() => setOpen('assign')}
        />
      )}
      {OpenSheet && <OpenSheet task={task} onClose={() => setOpen(undefined)} />}
    </>
  );
}
