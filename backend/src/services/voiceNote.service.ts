import { buffer } from 'node:stream/consumers';
import { found, Refusal, showBytes, type Parsed } from '@dormer/domain';
import { fileTypeFromBuffer } from 'file-type';
import type { CompanyContext, MemberContext } from '../context';
import type { UploadRow } from '../models/upload.model';
import * as voiceNoteModel from '../models/voiceNote.model';
import { getOwnShoot } from './job.service';
import { readFile } from './storedFile.service';
import { claimUpload } from './upload.service';
import { announce, write } from './write';

// Above five minutes of uncompressed 48 kHz stereo.
const MAX_RECORDING_BYTES = 64 * 2 ** 20;
const MAX_NOTES_PER_JOB = 500;
const HEAD = { start: 0, end: 4099 };

// The first bytes of these do not say whether there is a picture. Android's recorder writes MP4.
const CONTAINERS = ['video/mp4', 'video/webm', 'video/3gpp'];

async function soundTypeOf(ctx: CompanyContext, upload: UploadRow) {
  const { mime = '' } = (await fileTypeFromBuffer(await buffer(readFile(ctx, upload, HEAD)))) ?? {};
  if (mime.startsWith('audio/') || CONTAINERS.includes(mime)) return mime.replace('video', 'audio');
  throw new Refusal('NOT_A_RECORDING', 'That file is not a sound recording.');
}

export const listVoiceNotes = voiceNoteModel.listForJob;

export const getVoiceNote = async (ctx: CompanyContext, id: string) =>
  found(await voiceNoteModel.find(ctx, id), 'voice note');

export function addVoiceNote(
  ctx: MemberContext,
  { id, fileKey, seconds, recordedAt }: Parsed<'addVoiceNote'>,
) {
  return write(ctx, async (tx) => {
    await getOwnShoot(tx, id);
    if ((await listVoiceNotes(tx, id)).length >= MAX_NOTES_PER_JOB) {
      throw new Refusal(
        'TOO_MANY_NOTES',
        `A job can have at most ${MAX_NOTES_PER_JOB} voice notes.`,
      );
    }
    const upload = await claimUpload(tx, fileKey);
    if (upload.bytes > MAX_RECORDING_BYTES) {
      const limit = showBytes(MAX_RECORDING_BYTES);
      throw new Refusal('TOO_LARGE', `A voice note can be at most ${limit}.`);
    }

    const note = await voiceNoteModel.insert(tx, {
      jobId: id,
      memberId: tx.member.id,
      fileKey,
      bytes: upload.bytes,
      seconds,
      contentType: await soundTypeOf(tx, upload),
      createdAt: recordedAt && recordedAt < tx.now() ? recordedAt : tx.now(),
    });
    await announce(tx, 'voice_note.updated', { jobId: id });
    return { ...note, memberName: tx.member.name };
  });
}
