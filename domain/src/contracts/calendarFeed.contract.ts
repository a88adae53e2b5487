import * as z from 'zod';
import { fileOutput, noInput, noOutput, SHOOTERS, type ContractTable } from '../api/contract';
import { byId, text } from '../schemas/common.schema';

export const calendarFeedContracts = {
  getCalendarFeed: {
    method: 'GET',
    path: '/calendar-feed',
    summary: 'The address of the caller’s calendar feed, if they have one',
    access: SHOOTERS,
    input: noInput,
    output: z.object({ url: z.string().nullable() }),
    topics: ['schedule'],
  },
  createCalendarFeed: {
    method: 'POST',
    path: '/calendar-feed',
    summary: 'Give the caller a calendar feed, unless they have one',
    access: SHOOTERS,
    input: noInput,
    output: z.object({ url: z.string() }),
    topics: ['schedule'],
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path: '/calendar-feed',
    summary: 'End the caller’s calendar feed. Its address never works again',
    access: SHOOTERS,
    input: noInput,
    output: noOutput,
    topics: ['schedule'],
    afterTrial: true,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendars/:id/shoots.ics',
    summary: 'A calendar feed, as iCalendar, for whoever holds its address',
    access: 'anyone',
    input: byId.extend({ key: text(100) }),
    output: fileOutput,
  },
} as const satisfies ContractTable;
