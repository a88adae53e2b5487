import { canShoot, type Job } from '@dormer/domain';
import type { Option } from '../components/common/OptionSheet';
import { useRead } from './useRead';

/** Who can be given a shoot. A job's own photographer is listed even after leaving the team. */
export function usePhotographerOptions(job?: Job): Option<string | null>[] {
  const team = useRead('listMembers', {}).data?.items ?? [];
  const names = new Map<string | null, string>(
    team.filter(canShoot).map(({ id, name }) => [id, name]),
  );
  if (job?.photographerName) names.set(job.photographerId, job.photographerName);
  names.set(null, 'Nobody yet');
  return [...names].map(([value, label]) => ({ value, label }));
}
