import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useServices } from '../../services/services';
import { reachedServer } from '../../store/connection.slice';
import { reconnect } from '../../store/events';
import { useAppSelector, useAppStore } from '../../store/hooks';
import { resumeOutbox } from '../../store/outbox';
import { replay } from '../../store/replay';
import { backoffMs } from '../../utils/backoff';

const ASK_AGAIN_MS = 10_000;

/** Notices the network going and coming, and keeps trying until the device has caught up. */
export function useReconnecting() {
  const { origin } = useServices();
  const { dispatch, getState } = useAppStore();
  const isBehind = useAppSelector((state) => state.connection.isBehind);
  const failures = useAppSelector((state) => state.outbox.failures);
  const plan = useAppSelector((state) => state.session.me?.company?.plan);

  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: `${origin}/health`,
      reachabilityTest: (response) => Promise.resolve(response.ok),
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      if (isInternetReachable === false) dispatch(reachedServer(false));
      if (isInternetReachable && getState().connection.isBehind) void dispatch(reconnect());
    });
  }, [origin, dispatch, getState]);

  useEffect(() => {
    if (!isBehind) return;
    const timer = setInterval(() => dispatch(reconnect()), ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [isBehind, dispatch]);

  useEffect(() => {
    if (failures === 0) return;
    const timer = setTimeout(() => dispatch(replay()), backoffMs(failures));
    return () => clearTimeout(timer);
  }, [failures, dispatch]);

  useEffect(() => void dispatch(resumeOutbox()), [plan, dispatch]);
}
