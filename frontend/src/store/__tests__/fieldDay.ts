import { JOB_CHANGED, Refusal, type JobDetail, type Stage } from '@dormer/domain';
import { File, Paths } from 'expo-file-system';
import type { Answers } from '../../../../test/support/fakeApi';
import { pipelineOf } from '../../../../test/support/records';

/** What a recorder leaves in the cache folder. */
export function recorded(sound: string) {
  const file = new File(Paths.cache, `${crypto.randomUUID()}.m4a`);
  file.write(sound);
  return file.uri;
}

/** Changes a job as the server does. */
export const touch = (job: JobDetail, stage: Stage = job.stage) =>
  Object.assign(job, { stage, updatedAt: new Date(Date.parse(job.updatedAt) + 1).toISOString() });

/** The server's side of moves and voice notes. `applied` lists what took effect, in order. */
export function serving(jobs: JobDetail[]) {
  const applied: { key: string; to?: Stage; fileKey?: string }[] = [];
  const jobOf = (id: string) => jobs.find((job) => job.id === id);
  const answers: Answers = {
    getPipeline: () => pipelineOf(jobs),
    listJobs: () => ({ items: jobs, nextCursor: null }),
    getJob: ({ id }) => jobOf(id),
    moveJob({ id, to, updatedAt }, { idempotencyKey: key }) {
      if (jobOf(id).updatedAt !== updatedAt) throw Refusal.of(JOB_CHANGED);
      applied.push({ key, to });
      return touch(jobOf(id), to);
    },
    addVoiceNote({ id, fileKey, seconds, recordedAt: createdAt }, { idempotencyKey: key }) {
      const by = { memberId: id, memberName: 'Pavel Reyes' };
      const note = { ...by, id: key, jobId: id, fileKey, seconds, createdAt, url: '' };
      applied.push({ key, fileKey });
      jobOf(id).voiceNotes.push(note);
      return note;
    },
  };
  return { answers, applied };
}
