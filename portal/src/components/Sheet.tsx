import { mdiClose } from '@mdi/js';
import type { ReactNode } from 'react';
import { Button } from './Button';
import styles from './Surfaces.module.css';

export const showModal = (dialog: HTMLDialogElement | null) => dialog?.showModal();

/** A bottom sheet on a phone and a dialog elsewhere. It is open for as long as it is drawn. */
export function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}) {
  return (
    <dialog
      ref={showModal}
      aria-label={title}
      className={styles.sheet}
      onClose={(event) => event.target === event.currentTarget && onClose()}
    >
      <div className="stack">
        <div className="inline spread">
          <h2>{title}</h2>
          <Button kind="text" icon={mdiClose} aria-label="Close" onClick={onClose} />
        </div>
        {children}
      </div>
    </dialog>
  );
}
