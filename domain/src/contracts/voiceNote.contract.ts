import { fileOutput, SHOOTERS, type ContractTable } from '../api/contract';
import { byId, id, instant, wholeNumber } from '../schemas/common.schema';
import { MAX_VOICE_NOTE_SECONDS, voiceNote } from '../schemas/voiceNote.schema';

export const voiceNoteContracts = {
  addVoiceNote: {
    method: 'POST',
    path: '/jobs/:id/voice-notes',
    summary: 'Put an uploaded recording on a job, as an owner or its photographer',
    access: SHOOTERS,
    input: byId.extend({
      fileKey: id,
      seconds: wholeNumber(1, MAX_VOICE_NOTE_SECONDS),
      recordedAt: instant.optional(),
    }),
    output: voiceNote,
    topics: ['voice_note'],
  },
  playVoiceNote: {
    method: 'GET',
    path: '/voice-notes/:id/audio',
    summary: 'A voice note’s sound, with ranges',
    access: 'link',
    input: byId,
    output: fileOutput,
  },
} as const satisfies ContractTable;
