import { problemOf } from '@dormer/domain';
import { mdiAlertCircleOutline, mdiCloudOffOutline, mdiMagnifyClose, mdiRefresh } from '@mdi/js';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Icon } from './Icon';
import styles from './States.module.css';
import type { Tone } from './Surfaces';

interface EmptyProps {
  icon: string;
  title: string;
  message: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone = 'brand', children }: EmptyProps) {
  return (
    <div className={`stack ${styles.empty}`}>
      <div className={styles.disc} data-tone={tone}>
        <Icon path={icon} size={48} />
      </div>
      <h2>{title}</h2>
      <p className="muted">{message}</p>
      {children}
    </div>
  );
}

export function Skeleton({ cards = 3 }: { cards?: number }) {
  return (
    <div role="progressbar" aria-label="Loading" className={`stack ${styles.skeleton}`}>
      {Array.from({ length: cards }, (_, index) => (
        <div key={index} />
      ))}
    </div>
  );
}

const FAILURES: Record<string, { icon: string; title: string }> = {
  UNREACHABLE: { icon: mdiCloudOffOutline, title: 'No connection' },
  NOT_FOUND: { icon: mdiMagnifyClose, title: 'Not found' },
};

interface Reading<T> {
  data: T | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** A skeleton, then the data or an error with Retry. */
export function Loaded<T>({ from, children }: { from: Reading<T>; children(data: T): ReactNode }) {
  if (from.data !== undefined) return children(from.data);
  if (!from.error) return <Skeleton />;

  const { code, message } = problemOf(from.error);
  const look = FAILURES[code] ?? { icon: mdiAlertCircleOutline, title: 'That did not load' };
  return (
    <EmptyState {...look} tone="danger" message={message}>
      <Button icon={mdiRefresh} onClick={() => from.refetch()}>
        Retry
      </Button>
    </EmptyState>
  );
}
