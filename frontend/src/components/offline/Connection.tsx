import { plural, unreachable } from '@dormer/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { isHeldUp } from '../../hooks/useMoves';
import { reconnect } from '../../store/events';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { isRefused, type Change } from '../../store/outbox.slice';
import { radius, TOUCH_TARGET } from '../../styles/theme';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { WaitingSheet } from './WaitingSheet';

function ChangesPill({ changes, onPress }: { changes: Change[]; onPress(): void }) {
  const refused = changes.filter(isRefused).length;
  const [count, state] = refused > 0 ? [refused, 'not sent'] : [changes.length, 'waiting'];
  return (
    <Touchable
      aria-label={`${plural(count, 'change')} ${state}`}
      onPress={onPress}
      style={styles.target}
    >
      <Pill
        label={`${count} ${state}`}
        tone={refused > 0 ? 'danger' : 'warning'}
        icon={refused > 0 ? 'cloud-alert-outline' : 'cloud-clock-outline'}
      />
    </Touchable>
  );
}

/** Red when offline, and orange with the count of waiting changes, which it opens. */
export function ConnectionPill() {
  const online = useAppSelector((state) => state.connection.online);
  const changes = useAppSelector((state) => state.outbox.changes);
  const isLate = useAppSelector(isHeldUp);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {changes.some((change) => isLate || change.refusal) ? (
        <ChangesPill changes={changes} onPress={() => setOpen(true)} />
      ) : (
        !online && <Pill label="Offline" tone="danger" icon="cloud-off-outline" />
      )}
      {isOpen && <WaitingSheet onClose={() => setOpen(false)} />}
    </>
  );
}

export function ConnectionBanner() {
  const dispatch = useAppDispatch();
  if (useAppSelector((state) => state.connection.online)) return null;

  async function retry() {
    if (!(await dispatch(reconnect()))) throw unreachable();
  }
  return (
    <Notice
      banner
      tone="danger"
      icon="cloud-off-outline"
      action={{ label: 'Retry', onPress: retry }}
    >
      No connection. Moves and voice notes will be sent later.
    </Notice>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center', borderRadius: radius.pill },
});
