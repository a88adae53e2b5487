import { found, runsShoot, type JobDetail } from '@dormer/domain';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { recordings } from '../../services/recordings';
import { useAppSelector } from '../../store/hooks';
import type { QueuedNote } from '../../store/outbox.slice';
import { useConfirm } from '../common/Confirm';
import { Section } from '../common/Section';
import { Stack } from '../common/Stack';
import { ChangeStatus, DELETE_NOTE } from '../offline/ChangeStatus';
import { NotePlayer } from './NotePlayer';
import { RecordButton } from './RecordButton';
import { usePlayback } from './usePlayback';
import { useRecorder } from './useRecorder';
import { SentNotes, VoiceNoteList } from './VoiceNoteList';

/** A note whose reply was lost is both queued and on the job, and shows only once. */
function useQueuedNotes({ id, voiceNotes }: JobDetail) {
  return useAppSelector((state) => state.outbox.changes).filter(
    (change): change is QueuedNote =>
      change.kind === 'note' &&
      change.jobId === id &&
      voiceNotes.every(({ fileKey }) => fileKey !== change.uploadId),
  );
}

function OwnNotes({ job, queued }: { job: JobDetail; queued: QueuedNote[] }) {
  const { member } = useMembership();
  const { can } = usePermissions();
  const confirm = useConfirm();
  const playback = usePlayback();
  const recorder = useRecorder(job);
  const isRecording = recorder.seconds !== undefined;

  function start() {
    playback.pause();
    return recorder.start();
  }
  async function discard() {
    if (await confirm(DELETE_NOTE)) await recorder.discard();
  }

  return (
    <>
      {runsShoot(member, job) && (
        <RecordButton
          recorder={{ ...recorder, start, discard }}
          disabled={!can('addVoiceNote', { offline: true })}
        />
      )}
      <SentNotes notes={job.voiceNotes} playback={playback} disabled={isRecording} />
      {queued.map((note) => (
        <Stack key={note.key} gap="xs">
          <NotePlayer
            note={{
              id: note.key,
              memberName: member.name,
              seconds: note.seconds,
              createdAt: new Date(note.madeAt).toISOString(),
            }}
            playback={playback}
            locate={async () => found(await recordings.find(note.key), 'recording').uri}
            disabled={isRecording}
          />
          <ChangeStatus change={note} />
        </Stack>
      ))}
    </>
  );
}

export function VoiceNotesCard({ job }: { job: JobDetail }) {
  const queued = useQueuedNotes(job);
  const hasOwn = runsShoot(useMembership().member, job) || queued.length > 0;
  if (!hasOwn && job.voiceNotes.length === 0) return null;
  return (
    <Section title="Voice notes" icon="microphone-outline">
      {hasOwn ? <OwnNotes job={job} queued={queued} /> : <VoiceNoteList notes={job.voiceNotes} />}
    </Section>
  );
}
