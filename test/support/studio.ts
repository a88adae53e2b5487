import { randomUUID } from 'node:crypto';
import { addDays, instantAt, type Input, type Role } from '@dormer/domain';
import type { Context } from '../../backend/src/context';
import * as accountModel from '../../backend/src/models/account.model';
import { startSession } from '../../backend/src/services/session.service';
import { signAccessToken } from '../../backend/src/utils/signing';
import { actor } from './actor';

export interface Host {
  origin: string;
  ctx: Context;
}

export const freshEmail = (name: string) =>
  `${name.split(' ')[0].toLowerCase()}.${randomUUID().slice(0, 8)}@example.com`;

/** Someone signed in to the team app, with no company yet. Their token follows the clock. */
export async function newAccount({ origin, ctx }: Host, name: string) {
  const account = await accountModel.insert(ctx, { name, email: freshEmail(name) });
  return {
    account,
    email: account.email,
    ...actor(origin, () => signAccessToken(ctx, 'team', account.id)),
  };
}

export type Studio = Awaited<ReturnType<typeof createStudio>>;

/** A new company in New York with one of each role, a $200 one-hour service and a client. */
export async function createStudio(host: Host, draft: Partial<Input<'createCompany'>> = {}) {
  const founder = await newAccount(host, 'Olive Marsh');
  const { company, member } = await founder.call('createCompany', {
    name: 'Gable Media',
    timeZone: 'America/New_York',
    currency: 'USD',
    ...draft,
  });
  const owner = { ...founder, ...member };

  async function hire(role: Role, name: string) {
    const person = await newAccount(host, name);
    const { code } = await owner.call('createInvite', { role });
    return { ...person, ...(await person.call('acceptInvite', { code })).member };
  }

  async function addClient(name: string) {
    const record = await owner.call('createClient', { name, email: freshEmail(name) });
    const token = () => signAccessToken(host.ctx, company.id, record.id);
    return { ...record, ...actor(host.origin, token, company.portalSlug) };
  }

  const photographer = await hire('photographer', 'Pavel Reyes');
  const editor = await hire('editor', 'Edie Tran');
  const client = await addClient('Mara Quinn');
  const service = await owner.call('createService', {
    name: 'Photos',
    price: 20_000,
    durationMin: 60,
  });

  let booked = 0;
  /** Books the photographer, by default at 10:00 on a coming day that is still empty. */
  const book = (job: Partial<Input<'createJob'>> = {}) =>
    owner.call('createJob', {
      clientId: client.id,
      address: `${++booked} Oak St`,
      serviceIds: [service.id],
      startAt: instantAt(
        addDays(host.ctx.now().slice(0, 10), booked + 1),
        '10:00',
        company.timeZone,
      ),
      photographerId: photographer.id,
      ...job,
    });

  const visitor = actor(host.origin, undefined, company.portalSlug);
  return { company, owner, photographer, editor, client, visitor, service, book, hire, addClient };
}

export type Person = Studio['owner'] | Studio['client'];

/** The cookie with which a browser is already signed in as this person. */
export async function sessionCookieFor({ ctx }: Host, person: Person) {
  const isMember = 'account' in person;
  const realm = isMember ? 'team' : person.companyId;
  const { refreshToken } = await startSession(ctx, realm, isMember ? person.account.id : person.id);
  const path = isMember ? '/api/v1/auth' : '/api/v1/portal';
  return {
    name: `session_${realm}`,
    value: refreshToken,
    domain: '127.0.0.1',
    path,
    httpOnly: true,
  };
}
