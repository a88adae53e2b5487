import { plural } from '@dormer/domain';
import { sendDueBriefings } from '../services/briefingRun.service';
import type { Command } from './command';

export const briefingsCommand: Command = {
  usage: 'briefings',
  run: async (ctx) => `Sent ${plural(await sendDueBriefings(ctx), 'briefing')}.`,
};
