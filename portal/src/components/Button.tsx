import { problemOf } from '@dormer/domain';
import { mdiLoading } from '@mdi/js';
import { createContext, use, useState, type ComponentProps } from 'react';
import { Link } from 'wouter';
import styles from './Button.module.css';
import { Icon } from './Icon';
import { toast } from './Toasts';

/** Where a button's failure is shown. */
export const FailureContext = createContext<{ show(message: string): void; clear?(): void }>({
  show: toast,
});

interface Look {
  kind?: 'filled' | 'outlined' | 'text' | 'danger';
  icon?: string;
}

interface ButtonProps extends Look, Omit<ComponentProps<'button'>, 'onClick'> {
  busy?: boolean;
  /** If it returns a promise, the button shows that it is busy, and shows a failure. */
  onClick?(): unknown;
}

export function Button({ kind = 'filled', icon, busy, onClick, children, ...props }: ButtonProps) {
  const [isWorking, setWorking] = useState(false);
  const failures = use(FailureContext);
  const isBusy = busy || isWorking;

  function click() {
    const work = onClick?.();
    if (!(work instanceof Promise)) return;
    setWorking(true);
    failures.clear?.();
    void work
      .catch((error: unknown) => failures.show(problemOf(error).message))
      .finally(() => setWorking(false));
  }

  const shown = isBusy ? mdiLoading : icon;
  return (
    <button
      type="button"
      {...props}
      className={styles.button}
      data-kind={kind}
      aria-busy={isBusy}
      onClick={(event) => (isBusy ? event.preventDefault() : click())}
    >
      {shown && <Icon path={shown} />}
      {children && <span>{children}</span>}
    </button>
  );
}

/** Looks like a button. A path stays within the portal; a full address leaves it or downloads. */
export function LinkButton({
  kind = 'filled',
  icon,
  children,
  ...props
}: Look & ComponentProps<'a'> & { href: string }) {
  const Anchor = props.href.startsWith('/') ? Link : 'a';
  return (
    <Anchor {...props} className={styles.button} data-kind={kind}>
      {icon && <Icon path={icon} />}
      {children && <span>{children}</span>}
    </Anchor>
  );
}
