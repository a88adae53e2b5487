import { none, type Samples } from './samples';

export const jobSamples: Samples = {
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
};
