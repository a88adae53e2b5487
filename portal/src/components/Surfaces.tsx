import { mdiAlertCircleOutline, mdiInformationOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useTitle } from '../hooks/useTitle';
import { useStorefront } from '../hooks/useStorefront';
import { Icon } from './Icon';
import styles from './Surfaces.module.css';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

const WIDTHS = { narrow: 480, medium: 840, wide: 1120 };

interface PageProps {
  title: string;
  /** In place of the title as a plain heading. */
  heading?: ReactNode;
  width?: keyof typeof WIDTHS;
  children: ReactNode;
}

export function Page({ title, heading = <h1>{title}</h1>, width = 'medium', children }: PageProps) {
  useTitle(`${title} · ${useStorefront().name}`);
  return (
    <div className={`stack ${styles.page}`} style={{ maxWidth: WIDTHS[width] }}>
      {heading}
      {children}
    </div>
  );
}

export function Section({
  title,
  icon,
  children,
}: {
  title?: string;
  icon?: string;
  children: ReactNode;
}) {
  return (
    <section className={`stack ${styles.section}`} aria-label={title}>
      {title && (
        <h2 className="inline">
          {icon && <Icon path={icon} size={22} />}
          {title}
        </h2>
      )}
      {children}
    </section>
  );
}

export function Pill({ tone, children }: { tone: Tone; children: string }) {
  return (
    <span className={styles.pill} data-tone={tone}>
      {children}
    </span>
  );
}

export function Fact({ icon, children }: { icon: string; children: ReactNode }) {
  return (
    <p className={`inline small muted ${styles.fact}`}>
      <Icon path={icon} size={18} />
      <span>{children}</span>
    </p>
  );
}

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }) {
  const isAlert = tone === 'danger' || tone === 'warning';
  return (
    <div
      className={`inline small ${styles.notice}`}
      data-tone={tone}
      role={isAlert ? 'alert' : undefined}
    >
      <Icon path={isAlert ? mdiAlertCircleOutline : mdiInformationOutline} />
      <span>{children}</span>
    </div>
  );
}
