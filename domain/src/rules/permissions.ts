import type { Member } from '../schemas/member.schema';

// Which roles may make a call is in the contract table. These are the rules that need a record.

type Actor = Pick<Member, 'id' | 'role'>;

export const isOwner = ({ role }: Pick<Actor, 'role'>) => role === 'owner';
export const canShoot = ({ role }: Pick<Actor, 'role'>) => role !== 'editor';
export const canEdit = ({ role }: Pick<Actor, 'role'>) => role !== 'photographer';

/** Access notes, voice notes, reel scripts, source files and the pin. */
export const runsShoot = (actor: Actor, job: { photographerId: string | null }) =>
  isOwner(actor) || (canShoot(actor) && job.photographerId === actor.id);

/** Committing, declining, uploading finals and completing. */
export const worksTask = (actor: Actor, task: { editorId: string | null }) =>
  isOwner(actor) || (canEdit(actor) && task.editorId === actor.id);

export const seesPrices = (actor: Actor, company: { hidePrices: boolean }) =>
  isOwner(actor) || !company.hidePrices;
