import { useEffect, useState } from 'react';
import styles from './Toasts.module.css';

const SHOWN_MS = 6000;

export function toast(message: string) {
  window.dispatchEvent(new CustomEvent('toast', { detail: message }));
}

export function Toasts() {
  const [shown, setShown] = useState<CustomEvent<string>>();

  useEffect(() => {
    const show = (event: Event) => setShown(event as CustomEvent<string>);
    window.addEventListener('toast', show);
    return () => window.removeEventListener('toast', show);
  }, []);

  useEffect(() => {
    const timer = setTimeout(() => setShown(undefined), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  // As a popover, it is drawn above an open dialog. iOS 16 has none, and draws it in the page.
  return (
    shown && (
      <div
        key={shown.timeStamp}
        ref={(element) => element?.showPopover?.()}
        popover="manual"
        role="alert"
        className={styles.toast}
      >
        {shown.detail}
      </div>
    )
  );
}
