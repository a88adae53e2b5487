import { useEffect } from 'react';
import { useServices } from '../services/services';
import { useMembership } from './useMembership';
import { usePerform, useToast } from './usePerform';

/** While a member wants notifications, asks the device for them, and turns them off if it says no. */
export function useDevicePush() {
  const { push } = useServices();
  const { id, pushEnabled } = useMembership().member;
  const perform = usePerform();
  const toast = useToast();

  useEffect(() => {
    async function register() {
      if (!(await push?.register(id))?.denied) return;
      await perform('updateMember', { id, pushEnabled: false });
      toast('This device does not allow notifications. Your briefing is on the home screen.');
    }
    // With no connection, the device is asked again when the app next opens.
    if (pushEnabled) register().catch(() => undefined);
  }, [push, id, pushEnabled, perform, toast]);
}
