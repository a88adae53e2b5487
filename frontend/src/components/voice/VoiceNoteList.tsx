import type { VoiceNote } from '@dormer/domain';
import { useAppSelector } from '../../store/hooks';
import { Stack } from '../common/Stack';
import { NotePlayer } from './NotePlayer';
import { usePlayback, type Playback } from './usePlayback';

interface Props {
  notes: VoiceNote[];
  playback: Playback;
  disabled?: boolean;
}

/** Notes that the server holds. They play from there, so not without a connection. */
export function SentNotes({ notes, playback, disabled }: Props) {
  const online = useAppSelector((state) => state.connection.online);
  return notes.map((note) => (
    <NotePlayer
      key={note.id}
      note={note}
      playback={playback}
      locate={() => note.url}
      disabled={disabled || !online}
    />
  ));
}

export function VoiceNoteList({ notes }: { notes: VoiceNote[] }) {
  return (
    <Stack>
      <SentNotes notes={notes} playback={usePlayback()} />
    </Stack>
  );
}
