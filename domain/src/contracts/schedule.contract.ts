import * as z from 'zod';
import { noInput, noOutput, OWNERS, SHOOTERS, type ContractTable } from '../api/contract';
import {
  byId,
  day,
  id,
  instant,
  latitude,
  longitude,
  pageOf,
  queryNumber,
  text,
  wholeNumber,
} from '../schemas/common.schema';
import { availability, crewDay, timeOff, timeOffDraft } from '../schemas/schedule.schema';
import { MAX_JOB_MINUTES } from '../schemas/service.schema';

export const scheduleContracts = {
  getScheduleMonth: {
    method: 'GET',
    path: '/schedule/month',
    summary: 'The number of shoots on each day in the month of `day`, and a week either side',
    access: SHOOTERS,
    input: z.object({ day, photographerId: id.optional() }),
    output: z.object({ days: z.array(z.object({ day, shoots: z.int() })) }),
    topics: ['job', 'company'],
  },
  getScheduleDay: {
    method: 'GET',
    path: '/schedule/day',
    summary: 'Each photographer’s hours, shoots and drives on a day',
    access: SHOOTERS,
    input: z.object({ day }),
    output: z.object({ crew: z.array(crewDay) }),
    topics: ['job', 'client', 'member', 'schedule', 'company'],
  },
  checkSchedule: {
    method: 'GET',
    path: '/schedule/check',
    summary: 'What speaks against a shoot: too little time to drive, or its photographer’s hours',
    access: OWNERS,
    input: z.object({
      /** The job that is being changed, which is not its own neighbour. */
      jobId: id.optional(),
      photographerId: id,
      startAt: instant,
      durationMin: queryNumber(wholeNumber(0, MAX_JOB_MINUTES)).nullish(),
      address: text(300).optional(),
      lat: queryNumber(latitude).nullish(),
      lng: queryNumber(longitude).nullish(),
    }),
    output: z.object({ warnings: z.array(z.string()) }),
    topics: ['job', 'member', 'schedule'],
  },
  listAvailability: {
    method: 'GET',
    path: '/availability',
    summary: 'Each member’s weekly hours, and their time off from today on',
    access: SHOOTERS,
    input: noInput,
    output: pageOf(availability),
    topics: ['schedule', 'member'],
  },
  updateAvailability: {
    method: 'PATCH',
    path: '/members/:id/availability',
    summary: 'Change your own hours or, as an owner, anyone’s',
    access: SHOOTERS,
    input: availability.pick({ takesBookings: true, weeklyHours: true }).partial().extend({ id }),
    output: noOutput,
    topics: ['schedule'],
  },
  addTimeOff: {
    method: 'POST',
    path: '/time-off',
    summary: 'Add time off for yourself or, as an owner, for anyone. Booked shoots stay',
    access: SHOOTERS,
    input: timeOffDraft,
    output: timeOff.extend({ bookedShoots: z.int() }),
    topics: ['schedule'],
  },
  removeTimeOff: {
    method: 'DELETE',
    path: '/time-off/:id',
    summary: 'Remove your own time off or, as an owner, anyone’s',
    access: SHOOTERS,
    input: byId,
    output: noOutput,
    topics: ['schedule'],
  },
} as const satisfies ContractTable;
