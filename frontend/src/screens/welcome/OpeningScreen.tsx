import { unreachable } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Notice } from '../../components/common/Notice';
import { useAppDispatch } from '../../store/hooks';
import { identify, openSession } from '../../store/session';
import { WelcomeFrame } from './WelcomeFrame';

/** Shown until it is known whether anyone is signed in. */
export function OpeningScreen() {
  const dispatch = useAppDispatch();
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => {
    void dispatch(openSession()).then((isOpen) => setFailed(!isOpen));
  }, [dispatch]);

  return (
    <WelcomeFrame title="Dormer">
      {hasFailed ? (
        <Notice tone="danger" action={{ label: 'Retry', onPress: () => dispatch(identify()) }}>
          {unreachable().message}
        </Notice>
      ) : (
        <ActivityIndicator aria-label="Opening" />
      )}
    </WelcomeFrame>
  );
}
