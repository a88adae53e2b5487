import { mdiClose } from '@mdi/js';
import { useRef, useState, type ReactNode } from 'react';
import { Button, FailureContext } from './Button';
import { Modal } from './Modal';
import styles from './Sheet.module.css';
import { Notice } from './Surfaces';
import { toast } from './Toasts';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

const reveal = (element: HTMLElement | null) => void element?.scrollIntoView({ block: 'center' });

/** A bottom sheet on a phone and a dialog elsewhere. Draw it while its `useLayer` has a value. */
export function Sheet({ title, onClose, children }: Props) {
  const content = useRef<HTMLDivElement>(null);
  const [failure, setFailure] = useState<string>();
  const failures = {
    show: (message: string) => (content.current ? setFailure(message) : toast(message)),
    clear: () => setFailure(undefined),
  };
  return (
    <Modal
      aria-label={title}
      className={styles.sheet}
      onClose={onClose}
      onMouseDown={({ target, currentTarget, clientX, clientY }) => {
        const { top, right, bottom, left } = currentTarget.getBoundingClientRect();
        const isOutside = clientY < top || clientY > bottom || clientX < left || clientX > right;
        if (target === currentTarget && isOutside) onClose();
      }}
    >
      <div ref={content} className="stack">
        <div className="inline spread">
          <h2>{title}</h2>
          <Button kind="text" icon={mdiClose} aria-label="Close" onClick={onClose} />
        </div>
        {failure && (
          <div ref={reveal}>
            <Notice tone="danger">{failure}</Notice>
          </div>
        )}
        <FailureContext value={failures}>{children}</FailureContext>
      </div>
    </Modal>
  );
}

/** A sheet's main button, which stays in view while the rest scrolls. */
export function SheetFoot({ children }: { children: ReactNode }) {
  return <div className={`stack ${styles.foot}`}>{children}</div>;
}
