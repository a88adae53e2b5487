import * as job from '../controllers/job.controller';
import * as jobDetail from '../controllers/jobDetail.controller';
import { route } from './route';

export const jobRoutes = [
  route('getPipeline', job.pipeline),
  route('listJobs', job.list),
  route('createJob', job.create),
  route('getJob', jobDetail.get),
  route('updateJob', job.update),
  route('setJobPin', job.pin),
  route('moveJob', job.move),
];
