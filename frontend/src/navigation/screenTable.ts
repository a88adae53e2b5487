import { OWNERS } from '@dormer/domain';
import type { Screen, ScreenName } from './screen';

const SHOOTERS = ['owner', 'photographer'] as const;
const ownersSetting = { under: ['Settings'], roles: OWNERS } as const;

export const SCREENS: Record<ScreenName, Screen> = {
  Pipeline: { title: 'Pipeline', path: '' },
  Job: { title: 'Job', path: 'jobs/:id' },
  NewJob: { title: 'New job', path: 'jobs/new', roles: OWNERS },
  JobForm: { title: 'Edit job', path: 'jobs/:id/edit', under: ['Job'], roles: OWNERS },
  Gallery: { title: 'Gallery', path: 'jobs/:id/gallery', under: ['Job'] },
  Sources: { title: 'Source files', path: 'jobs/:id/sources', under: ['Job'] },
  ReelWriter: { title: 'Reel script', path: 'jobs/:id/reel', under: ['Job'], roles: SHOOTERS },
  Briefing: { title: 'Briefing', path: 'briefing' },
  Inbox: { title: 'Inbox', path: 'inbox' },

  Schedule: { title: 'Schedule', path: 'schedule', roles: SHOOTERS },
  CalendarFeed: {
    title: 'Calendar feed',
    path: 'schedule/feed',
    under: ['Schedule'],
    roles: SHOOTERS,
  },

  EditQueue: { title: 'Edit Queue', path: 'edits', roles: OWNERS },
  EditorDay: {
    title: 'My edits',
    path: 'my-edits',
    under: ['EditQueue'],
    roles: ['owner', 'editor'],
  },
  Edit: { title: 'Edit task', path: 'edits/:id', under: ['EditQueue', 'EditorDay'] },

  Invoices: { title: 'Invoices', path: 'invoices', roles: OWNERS },
  Invoice: { title: 'Invoice', path: 'invoices/:id', under: ['Invoices'], roles: OWNERS },
  InvoiceForm: {
    title: 'Edit draft',
    path: 'invoices/:id/edit',
    under: ['Invoice'],
    roles: OWNERS,
  },
  Clients: { title: 'Clients', path: 'clients', roles: OWNERS },
  Client: { title: 'Client', path: 'clients/:id', under: ['Clients'], roles: OWNERS },
  Numbers: { title: 'Goal & Numbers', path: 'numbers', roles: OWNERS },

  Threads: { title: 'Messages', path: 'messages' },
  Thread: { title: 'Messages', path: 'messages/:threadId', under: ['Threads'] },

  Settings: { title: 'Settings', path: 'settings' },
  HomeBase: { title: 'Your preferences', path: 'settings/home', under: ['Settings'] },
  Availability: {
    title: 'Hours and time off',
    path: 'settings/hours/:memberId',
    under: ['Settings'],
    roles: SHOOTERS,
  },
  Company: { ...ownersSetting, title: 'Company and brand', path: 'settings/company' },
  PriceList: { ...ownersSetting, title: 'Services and prices', path: 'settings/services' },
  ServiceForm: {
    ...ownersSetting,
    title: 'Service',
    path: 'settings/service/:id?',
    under: ['PriceList'],
  },
  Team: { ...ownersSetting, title: 'Team', path: 'settings/team' },
  OnlineBooking: { ...ownersSetting, title: 'Online booking', path: 'settings/booking' },
  Payments: { ...ownersSetting, title: 'Getting paid', path: 'settings/payments' },
  Plan: { ...ownersSetting, title: 'Plan', path: 'settings/plan' },
  Import: { ...ownersSetting, title: 'Import', path: 'import' },
  Export: { ...ownersSetting, title: 'Export', path: 'export' },
};
