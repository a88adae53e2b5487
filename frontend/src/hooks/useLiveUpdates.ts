import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../services/services';
import { catchUp, receiveEvent } from '../store/events';
import { useAppDispatch } from '../store/hooks';

/** Keeps this device in step with the rest of the team. */
export function useLiveUpdates() {
  const { realtime } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const leave = realtime.join({
      onEvent: (event) => dispatch(receiveEvent(event)),
      onJoined: () => void dispatch(catchUp()),
    });
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') realtime.wake();
    });
    return () => {
      foreground.remove();
      leave();
    };
  }, [realtime, dispatch]);
}
