import type { Problem } from '@dormer/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Reading } from '../../hooks/useRead';
import { radius, space, type Tone } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button, type Action } from './Button';
import { IconDisc } from './Disc';
import type { IconName } from './Icon';
import { centred } from './Page';
import { Stack } from './Stack';
import { Txt } from './Txt';

interface EmptyProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action | false;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, tone = 'info', children }: EmptyProps) {
  const styles = useStyles();
  return (
    <Stack style={[centred('narrow'), styles.empty]}>
      <IconDisc icon={icon} tone={tone} size={96} />
      <Txt kind="title" role="heading" aria-level={2} style={styles.centre}>
        {title}
      </Txt>
      <Txt muted style={styles.centre}>
        {message}
      </Txt>
      {action && <Button kind="create" {...action} />}
      {children}
    </Stack>
  );
}

const DEAD_ENDS: Record<string, Omit<EmptyProps, 'message'>> = {
  NOT_FOUND: { icon: 'magnify-close', title: 'Not found' },
  NOT_ALLOWED: { icon: 'lock-outline', title: 'Not available to you' },
};

export function BrokenLink() {
  return (
    <EmptyState
      icon="link-variant-off"
      tone="neutral"
      title="This link leads nowhere"
      message="Check that all of it was copied."
    />
  );
}

export function FailedState({ problem, onRetry }: { problem: Problem; onRetry(): unknown }) {
  const { code, message, details } = problem;
  // All that a user can get wrong in a read is the address that its ids come from.
  if (details?.fields) return <BrokenLink />;
  const deadEnd = DEAD_ENDS[code];
  if (deadEnd) return <EmptyState {...deadEnd} tone="neutral" message={message} />;

  const isOffline = code === 'UNREACHABLE';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="danger"
      title={isOffline ? 'No connection' : 'That did not load'}
      message={message}
    >
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label="Loading" style={[centred('medium'), styles.skeleton]}>
      {Array.from({ length: cards }, (_, index) => (
        <Stack key={index} gap="sm" style={styles.card}>
          {(['60%', '40%', '80%'] as const).map((width) => (
            <View key={width} style={[styles.bone, { width }]} />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

/** A skeleton, then the data or an error with Retry. Data already held outlasts a failed refetch. */
export function Loaded<T>({ from, children }: { from: Reading<T>; children(data: T): ReactNode }) {
  if (from.data !== undefined) return children(from.data);
  if (from.error && !from.isFetching)
    return <FailedState problem={from.error} onRetry={from.refetch} />;
  return <Skeleton />;
}

const useStyles = themedStyles((palette) => ({
  empty: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xl },
  centre: { textAlign: 'center' },
  skeleton: { padding: space.md },
  card: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  bone: { height: 18, borderRadius: space.xs, backgroundColor: palette.well },
}));
