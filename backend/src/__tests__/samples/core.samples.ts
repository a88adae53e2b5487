import sharp from 'sharp';
import { freshEmail, type Studio } from '../../../../test/support/studio';
import { startSession } from '../../services/session.service';
import type { Samples } from './samples';

const none = () => ({});
const startUpload = async ({ owner }: Studio) => ({
  id: (await owner.call('startUpload', { name: 'a.bin', bytes: 4, contentType: '' })).uploadId,
});

export const coreSamples: Samples = {
  signUp: () => ({ email: freshEmail('Sam'), name: 'Sam' }),
  signIn: () => ({ email: freshEmail('Sam') }),
  renewSession: ({ owner }, { ctx }) => startSession(ctx, 'team', owner.account.id),
  signOut: none,
  getMe: none,
  deleteAccount: none,

  createCompany: () => ({ name: 'Eave', timeZone: 'UTC', currency: 'USD' }),
  getCompany: none,
  updateCompany: () => ({ brandVoice: 'Warm' }),
  deleteCompany: ({ company }) => ({ name: company.name }),
  async getLogo({ owner, company }) {
    const create = { width: 8, height: 8, channels: 3, background: 'red' } as const;
    const logoKey = await owner.upload('logo.png', await sharp({ create }).png().toBuffer());
    await owner.call('updateCompany', { logoKey });
    return { id: company.id };
  },

  listMembers: none,
  updateMember: ({ editor }) => ({ id: editor.id, pushEnabled: true }),
  removeMember: async ({ hire }) => ({ id: (await hire('editor', 'Lee')).id }),
  listInvites: none,
  createInvite: () => ({ role: 'editor' }),
  revokeInvite: async ({ owner }) => ({
    id: (await owner.call('createInvite', { role: 'editor' })).id,
  }),
  acceptInvite: async ({ owner }) => ({
    code: (await owner.call('createInvite', { role: 'editor' })).code,
  }),

  listServices: none,
  createService: () => ({ name: 'Drone', price: 9900, durationMin: 30 }),
  updateService: ({ service }) => ({ id: service.id, description: 'Inside and out' }),
  listClients: none,
  getClient: ({ client }) => ({ id: client.id }),
  createClient: () => ({ name: 'Tobin', email: freshEmail('Tobin') }),

  getPipeline: ({ book }) => book().then(none),
  listJobs: ({ book }) => book().then(none),
  createJob: ({ client, service }) => ({
    clientId: client.id,
    serviceIds: [service.id],
    address: '9 Elm St',
    startAt: '2027-07-01T14:00:00Z',
  }),
  getJob: async ({ book }) => ({ id: (await book()).id }),
  updateJob: ({ book }) =>
    book().then(({ id, updatedAt }) => ({ id, updatedAt, address: '2 Elm St' })),
  setJobPin: async ({ book }) => ({ id: (await book()).id, pin: { lat: 40, lng: -74 } }),
  moveJob: ({ book }) => book().then(({ id, updatedAt }) => ({ id, updatedAt, to: 'shot' })),

  startUpload: () => ({ name: 'a.bin', bytes: 4, contentType: '' }),
  sendChunk: startUpload,
  getUpload: startUpload,
  completeUpload: async ({ owner }) => ({ id: await owner.upload('a.bin', Buffer.from('data')) }),
  cancelUpload: startUpload,

  getStorefront: none,
  signInClient: () => ({ email: freshEmail('Sam') }),
  renewClientSession: none,
  signOutClient: none,
  getOwnClient: none,
};
