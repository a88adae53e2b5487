import type { PortalJob } from '@dormer/domain';
import { mdiCameraOutline, mdiCheck, mdiImageEditOutline, mdiImageMultipleOutline } from '@mdi/js';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import { dateText } from '../../utils/dates';
import styles from './JobProgress.module.css';

const STEPS = [
  { status: 'booked', icon: mdiCameraOutline, title: 'The shoot' },
  { status: 'editing', icon: mdiImageEditOutline, title: 'Editing' },
  { status: 'ready', icon: mdiImageMultipleOutline, title: 'Your gallery' },
] as const;

/** How far a job is on the way to its gallery. One that will have none shows nothing. */
export function JobProgress({ job }: { job: PortalJob }) {
  const { timeZone } = useStorefront();
  const current = STEPS.findIndex(({ status }) => status === job.status);
  if (current < 0) return null;

  const notes = {
    booked: dateText(job.startAt, timeZone),
    editing: 'We choose the best shots and finish them.',
    ready: 'It will be on this page. We will e-mail you as soon as it is ready.',
  };
  return (
    <Section title="What happens next">
      <ol className={styles.steps}>
        {STEPS.map(({ status, icon, title }, index) => (
          <li
            key={status}
            data-done={index < current}
            aria-current={index === current ? 'step' : undefined}
          >
            <span className={styles.mark}>
              <Icon path={index < current ? mdiCheck : icon} />
            </span>
            <div>
              <strong>{title}</strong>
              <p className="small muted">{notes[status]}</p>
            </div>
          </li>
        ))}
      </ol>
    </Section>
  );
}
