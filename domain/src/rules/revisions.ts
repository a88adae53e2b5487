import type { MediaFile } from '../schemas/media.schema';
import type { EditTask } from '../schemas/task.schema';
import { awaitsPublishing } from './finals';

type Final = Pick<
  MediaFile,
  'id' | 'name' | 'kind' | 'status' | 'published' | 'editTaskId' | 'replacedById'
>;
type Task = Pick<EditTask, 'id' | 'revisionFileId' | 'revisionFileName'>;

export interface RevisedPhoto<F> {
  fix: F;
  /** Missing when the photo that the client asked about has been deleted. */
  old?: F;
}

/** Once a revision has been delivered, only its file name tells another try from an extra photo. */
function fixesFor<F extends Final>(task: Task, publishing: F[], files: F[]) {
  const isItsPhoto = (file: F) => file.editTaskId === task.id && file.kind === 'photo';
  const offered = publishing.filter(isItsPhoto).filter(awaitsPublishing);
  const delivered = files.filter(isItsPhoto).filter((file) => file.published || file.replacedById);
  const namesakes = offered.filter(({ name }) => name === task.revisionFileName);
  return namesakes.length > 0 || delivered.length > 0 ? namesakes : offered.slice(0, 1);
}

/** Which of these files answer a client's request, and what each replaces when taken in turn. */
export function revisedPhotos<F extends Final>(
  fileIds: string[],
  { files, editTasks }: { files: F[]; editTasks: Task[] },
) {
  const publishing = files.filter(({ id }) => fileIds.includes(id));
  const fileOf = (id?: string | null) => files.find((file) => file.id === id);
  const revisions = editTasks.filter((task) => task.revisionFileName);
  const fixes = revisions.flatMap((task) => fixesFor(task, publishing, files));
  const newest = new Map<string, F>();

  return publishing.flatMap((fix): RevisedPhoto<F> | [] => {
    const task = revisions.find(({ id }) => id === fix.editTaskId);
    if (!task || !fixes.includes(fix)) return [];
    const asked = fileOf(task.revisionFileId);
    const current = fileOf(asked?.replacedById) ?? asked;
    if (current === fix) return [];
    const place = (current ?? task).id;
    const old = newest.get(place) ?? current;
    newest.set(place, fix);
    return { fix, old };
  });
}
