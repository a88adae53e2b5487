import { Readable } from 'node:stream';
import { createFeed, findFeedUrl, readFeed, revokeFeed } from '../services/calendarFeed.service';
import type { Controller } from './controller';

export const get: Controller<'getCalendarFeed'> = async (ctx) => ({ url: await findFeedUrl(ctx) });

export const create: Controller<'createCalendarFeed'> = async (ctx) => ({
  url: await createFeed(ctx),
});

export const revoke: Controller<'revokeCalendarFeed'> = revokeFeed;

export const read: Controller<'readCalendarFeed'> = async (ctx, { id, key }) => {
  const calendar = await readFeed(ctx, id, key);
  return { contentType: 'text/calendar; charset=utf-8', open: () => Readable.from(calendar) };
};
