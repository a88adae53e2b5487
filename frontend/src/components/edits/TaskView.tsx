import type { EditTask } from '@dormer/domain';
import { useRead } from '../../hooks/useRead';
import { Page } from '../common/Page';
import { Section } from '../common/Section';
import { EmptyState, Loaded } from '../common/States';
import { FinalsGrid } from '../media/FinalsGrid';
import { SourcesCard } from '../media/SourcesCard';
import { VoiceNoteList } from '../voice/VoiceNoteList';
import { TaskFinalsCard } from './TaskFinalsCard';
import { TaskSummary } from './TaskSummary';
import { TaskTiles } from './TaskTiles';

/** A task with all that its editor needs: on a screen of its own, or beside a list. */
export function TaskView({ id, onRemoved }: { id: string; onRemoved(): void }) {
  const reading = useRead('getTask', { id });
  if (reading.error?.code === 'NOT_FOUND') {
    return (
      <EmptyState
        icon="image-remove-outline"
        title="Edit removed"
        message="There is nothing left to do here."
      />
    );
  }
  return (
    <Loaded from={reading}>{(task) => <TaskCards task={task} onRemoved={onRemoved} />}</Loaded>
  );
}

function TaskCards({ task, onRemoved }: { task: EditTask; onRemoved(): void }) {
  return (
    <Loaded from={useRead('getJob', { id: task.jobId })}>
      {(job) => (
        <Page>
          <TaskSummary task={task} job={job} />
          <TaskTiles task={task} onRemoved={onRemoved} />
          {task.revisionFileId && (
            <Section title="Photo to change" icon="image-refresh-outline">
              <FinalsGrid files={job.files.filter(({ id }) => id === task.revisionFileId)} />
            </Section>
          )}
          {job.voiceNotes.length > 0 && (
            <Section title="Voice notes" icon="microphone-outline">
              <VoiceNoteList notes={job.voiceNotes} />
            </Section>
          )}
          <SourcesCard job={job} downloadOnly />
          <TaskFinalsCard task={task} job={job} />
        </Page>
      )}
    </Loaded>
  );
}
