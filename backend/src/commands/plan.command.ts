import { findPortal } from '../services/caller.service';
import { setPlan } from '../services/plan.service';
import type { Command } from './command';

const usage = 'plan <slug> <active|expired>';

export const planCommand: Command = {
  usage,
  async run(ctx, [slug, plan]) {
    if (!slug || (plan !== 'active' && plan !== 'expired')) {
      throw new Error(`Usage: npm run ops -- ${usage}`);
    }
    const company = await findPortal(ctx, slug);
    if (!company) throw new Error(`No company has the portal address "${slug}".`);
    await setPlan({ ...ctx, company }, plan);
    return `${company.name} is now ${plan}.`;
  },
};
