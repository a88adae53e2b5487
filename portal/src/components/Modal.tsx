import type { ComponentProps } from 'react';

function showModal(dialog: HTMLDialogElement) {
  dialog.showModal();
  // Closing it, and not only removing it, gives the focus back.
  return () => dialog.close();
}

/** A dialog that is open for as long as it is drawn. */
export function Modal({ onClose, ...props }: ComponentProps<'dialog'> & { onClose(): void }) {
  return (
    <dialog
      {...props}
      ref={showModal}
      onCancel={(event) => {
        event.stopPropagation();
        event.preventDefault();
        if (event.cancelable) onClose();
      }}
      // A browser does not let a page refuse every Escape.
      onClose={(event) => {
        event.stopPropagation();
        if (!event.currentTarget.open) onClose();
      }}
    />
  );
}
