import {
  PIPELINE_STAGES,
  SETUP_STEPS,
  type JobDetail,
  type Output,
  type Role,
} from '@dormer/domain';

const newId = () => crypto.randomUUID();
const companyId = newId();

/** Records as the API gives them, for tests that have no server. */
export function meAs(role: Role, company = {}): Output<'getMe'> {
  const account = { id: newId(), name: 'Pavel Reyes', email: 'pavel@example.com' };
  return {
    account,
    member: {
      ...account,
      id: newId(),
      companyId,
      authSubject: account.id,
      role,
      homeBase: null,
      pushEnabled: true,
    },
    company: {
      id: companyId,
      name: 'Gable Media',
      logoUrl: null,
      brandVoice: '',
      brandColor: '#1976D2',
      contactEmail: null,
      contactPhone: null,
      timeZone: 'America/New_York',
      currency: 'USD',
      taxPercent: 0,
      portalSlug: 'gable',
      portalUrl: 'http://localhost/p/gable',
      plan: 'active',
      trialEndsAt: '2027-01-01T00:00:00.000Z',
      hidePrices: false,
      holdDownloads: false,
      paymentUrl: null,
      paymentInstructions: null,
      bookingNoticeHours: 0,
      changeCutoffHours: 24,
      defaultDriveMin: 20,
      setupDone: [...SETUP_STEPS],
      ...company,
    },
  };
}

export function aJob(changes: Partial<JobDetail> = {}): JobDetail {
  const client = {
    id: newId(),
    companyId,
    name: 'Mara Quinn',
    email: 'mara@example.com',
    phone: null,
    brokerage: null,
    importedFrom: null,
  };
  return {
    id: newId(),
    companyId,
    client,
    clientId: client.id,
    clientName: client.name,
    address: '12 Oak St',
    lat: null,
    lng: null,
    sqft: null,
    serviceIds: [],
    lines: [],
    quoteTotal: 20_000,
    startAt: '2027-06-15T14:00:00.000Z',
    durationMin: 60,
    photographerId: null,
    photographerName: null,
    stage: 'pending',
    source: 'team',
    historical: false,
    holdDownloads: null,
    updatedAt: '2027-06-01T12:00:00.000Z',
    stageEvents: [],
    voiceNotes: [],
    reelScripts: [],
    editTasks: [],
    files: [],
    invoice: null,
    ...changes,
  };
}

export const pipelineOf = (jobs: JobDetail[]): Output<'getPipeline'> => ({
  columns: PIPELINE_STAGES.map((stage) => {
    const items = jobs.filter((job) => job.stage === stage);
    return { stage, items, count: items.length, nextCursor: null };
  }),
});
