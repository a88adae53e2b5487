import sharp from 'sharp';
import { none, type Samples } from './samples';

export const companySamples: Samples = {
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
};
