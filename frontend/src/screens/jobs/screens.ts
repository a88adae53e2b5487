import { OWNERS } from '@dormer/domain';
import type { Screens } from '../../navigation/screen';
import { JobFormScreen, NewJobScreen } from './JobFormScreen';
import { JobScreen } from './JobScreen';
import { PipelineScreen } from './PipelineScreen';

declare module '../../navigation/screen' {
  interface ScreenParams {
    Pipeline: undefined;
    Job: { id: string };
    NewJob: { clientId?: string; photographerId?: string; day?: string } | undefined;
    JobForm: { id: string };
  }
}

export const jobsScreens: Screens = {
  Pipeline: { component: PipelineScreen, title: 'Pipeline', path: '' },
  Job: { component: JobScreen, title: 'Job', path: 'jobs/:id' },
  NewJob: { component: NewJobScreen, title: 'New job', path: 'jobs/new', roles: OWNERS },
  JobForm: { component: JobFormScreen, title: 'Edit job', path: 'jobs/:id/edit', roles: OWNERS },
};
