import { isTransient, problemOf } from '@dormer/domain';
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

interface LoadedProps<T> {
  from: Reading<T>;
  /** Shown when the page's address names nothing, or was cut short. */
  missing?: ReactNode;
  children(data: T): ReactNode;
}

/** A skeleton, then the data or an error. Earlier data outlasts an outage, but not a refusal. */
export function Loaded<T>({ from, missing, children }: LoadedProps<T>) {
  const problem = from.error ? problemOf(from.error) : undefined;
  const isRefused = problem && !isTransient(problem);
  if (from.data !== undefined && !isRefused) return children(from.data);
  if (!problem) return <Skeleton />;
  if (missing && ['NOT_FOUND', 'INVALID_INPUT'].includes(problem.code)) return missing;

  const look = FAILURES[problem.code] ?? {
    icon: mdiAlertCircleOutline,
    title: 'That did not load',
  };
  return (
    <EmptyState {...look} tone="danger" message={problem.message}>
      {!isRefused && (
        <Button icon={mdiRefresh} onClick={() => from.refetch()}>
          Retry
        </Button>
      )}
    </EmptyState>
  );
}
