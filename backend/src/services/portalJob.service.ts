import { found } from '@dormer/domain';
import type { ClientContext } from '../context';
import * as clientJobModel from '../models/clientJob.model';

/** Another client's job is not found. */
export const getClientJob = async (ctx: ClientContext, id: string) =>
  found(await clientJobModel.find(ctx, id), 'job');
