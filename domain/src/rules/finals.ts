import { Refusal } from '../api/refusal';
import type { MediaFile, MediaKind } from '../schemas/media.schema';
import type { Member } from '../schemas/member.schema';
import type { EditTask } from '../schemas/task.schema';
import { isOwner, worksTask } from './permissions';
import { plural } from './words';

const KIND_OF: Record<string, MediaKind> = {
  'image/jpeg': 'photo',
  'image/png': 'photo',
  'image/tiff': 'photo',
  'image/webp': 'photo',
  'video/mp4': 'video',
  'video/x-m4v': 'video',
  'video/quicktime': 'video',
  'application/pdf': 'document',
};

/** What kind of final a file is, from the type that its bytes show. Any other is refused. */
export function finalKindOf(contentType: string) {
  const kind = KIND_OF[contentType];
  if (kind) return kind;
  throw new Refusal(
    'UNSUPPORTED_FILE',
    contentType.startsWith('image/hei')
      ? 'Listing services do not take HEIC photos. Export it as JPEG and upload that.'
      : 'A final must be a JPEG, PNG, TIFF, WebP, MP4, MOV or PDF file.',
  );
}

interface Dimensions {
  width: number;
  height: number;
}

/** The same shape with a long edge of at most `edge`. It is never enlarged. */
export function fitLongEdge({ width, height }: Dimensions, edge: number): Dimensions {
  const scale = Math.min(edge / Math.max(width, height), 1);
  const scaled = (length: number) => Math.max(Math.round(length * scale), 1);
  return { width: scaled(width), height: scaled(height) };
}

type Final = Pick<MediaFile, 'id' | 'kind' | 'status'>;

export const awaitsPublishing = ({
  status,
  published,
  replacedById,
}: Pick<MediaFile, 'status' | 'published' | 'replacedById'>) =>
  status === 'ready' && !published && !replacedById;

export const canBeCover = ({ kind, status }: Final) => kind === 'photo' && status === 'ready';

/** The chosen cover if it is among these files, or else their first photo. */
export const coverAmong = <F extends Final>(files: F[], chosenId?: string | null) =>
  files.find(({ id }) => id === chosenId) ?? files.find(canBeCover);

/** An editor can take back a wrong upload, but not from the client or from a finished edit. */
export function mayRemoveFinal(
  actor: Pick<Member, 'id' | 'role'>,
  { published, status, editTaskId }: Pick<MediaFile, 'published' | 'status' | 'editTaskId'>,
  tasks: Pick<EditTask, 'id' | 'editorId' | 'state'>[],
) {
  if (isOwner(actor)) return true;
  const task = tasks.find(({ id }) => id === editTaskId);
  if (published || !task || !worksTask(actor, task)) return false;
  return task.state !== 'done' || status === 'failed';
}

/** The order after `moved` is put down on `target`: behind it going forward, ahead going back. */
export function orderAfterMove(order: string[], moved: string[], target: string) {
  const lifted = new Set(moved);
  if (lifted.has(target)) return order;
  const rest = order.filter((id) => !lifted.has(id));
  const isForward = order.findIndex((id) => lifted.has(id)) < order.indexOf(target);
  const at = rest.indexOf(target) + Number(isForward);
  return [...rest.slice(0, at), ...order.filter((id) => lifted.has(id)), ...rest.slice(at)];
}

const KIND_WORDS: Record<MediaKind, string> = { photo: 'photo', video: 'video', document: 'PDF' };

export const finalCounts = (files: Pick<Final, 'kind'>[]) =>
  Object.entries(KIND_WORDS).flatMap(([kind, word]) => {
    const count = files.filter((file) => file.kind === kind).length;
    return count > 0 ? { kind, text: plural(count, word) } : [];
  });

/** "42 photos, 1 video" */
export const showFinalCounts = (files: Pick<Final, 'kind'>[]) =>
  finalCounts(files)
    .map(({ text }) => text)
    .join(', ');
