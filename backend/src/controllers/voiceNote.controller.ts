import type { VoiceNote } from '@dormer/domain';
import type { MemberContext } from '../context';
import type { VoiceNoteRow } from '../models/voiceNote.model';
import { storedContent } from '../services/storedFile.service';
import { addVoiceNote, getVoiceNote, listVoiceNotes } from '../services/voiceNote.service';
import { signedLink } from '../utils/signing';
import type { Controller } from './controller';

const showVoiceNote = (ctx: MemberContext, note: VoiceNoteRow): VoiceNote => ({
  ...note,
  url: signedLink(ctx, 'playVoiceNote', { id: note.id }),
});

export const voiceNotesOfJob = async (ctx: MemberContext, jobId: string) =>
  (await listVoiceNotes(ctx, jobId)).map((note) => showVoiceNote(ctx, note));

export const add: Controller<'addVoiceNote'> = async (ctx, draft) =>
  showVoiceNote(ctx, await addVoiceNote(ctx, draft));

export const play: Controller<'playVoiceNote'> = async (ctx, { id }) => {
  const { fileKey, contentType, bytes } = await getVoiceNote(ctx, id);
  return { contentType, ...storedContent(ctx, fileKey, bytes) };
};
