import type { Role } from '@dormer/domain';
import type { ComponentType } from 'react';
import { PipelineScreen } from '../screens/jobs/PipelineScreen';
import { later } from './later';
import type { ScreenName } from './screen';
import { SCREENS } from './screenTable';

const screens = (Object.keys(SCREENS) as ScreenName[]).map((name) => ({
  ...SCREENS[name],
  name,
  component: (name === 'Pipeline'
    ? PipelineScreen
    : later((rest) => rest[name] as ComponentType)) as ComponentType,
}));

export const screensFor = (role: Role) =>
  screens.filter(({ roles }) => roles?.includes(role) ?? true);
