import type { Stage } from '../schemas/job.schema';

interface OnJob {
  jobId: string;
}
type Bare = Record<string, never>;

/** Events say what changed, not what it now holds: a reader refetches what it may see. */
export interface EventData {
  'company.updated': Bare;
  'member.updated': { memberId: string };
  'member.access_changed': { memberId: string };
  'invite.updated': Bare;
  'service.updated': Bare;
  'client.updated': Bare;
  'job.updated': Partial<OnJob>;
  'job.stage_changed': OnJob & { stage: Stage; updatedAt: string };
  'schedule.updated': Bare;
  'booking.updated': Bare;
  'task.updated': OnJob & { taskId: string };
  'file.updated': OnJob;
  'gallery.updated': OnJob;
  'voice_note.updated': OnJob;
  'reel_script.updated': OnJob;
  'invoice.updated': OnJob & { invoiceId: string };
  'message.created': { threadId: string; messageId: string };
  'thread.read': { threadId: string };
  'notification.created': { notificationId: string; pushed: boolean };
  'notification.read': Bare;
}

export type EventType = keyof EventData;
export type CompanyEvent = { [T in EventType]: { type: T; data: EventData[T] } }[EventType];

/** The part of an event's type before the dot. */
export type Topic = EventType extends `${infer Prefix}.${string}` ? Prefix : never;

export const topicOf = (type: EventType) => type.split('.')[0] as Topic;

/** The WebSocket close code for a token that is, or has become, no good. */
export const SOCKET_NOT_SIGNED_IN = 4401;
