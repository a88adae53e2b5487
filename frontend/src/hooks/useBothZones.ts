import { showWhen, showZone } from '@dormer/domain';
import { deviceTimeNote } from '../utils/device';
import { useMembership } from './useMembership';

/** Shows an instant in the company's zone, and in the device's too if that differs. */
export function useBothZones() {
  const zone = useMembership().company.timeZone;
  return (at: string) => {
    const here = deviceTimeNote(at, zone);
    return here ? `${showWhen(at, zone)} ${showZone(at, zone)}\n${here}` : showWhen(at, zone);
  };
}
