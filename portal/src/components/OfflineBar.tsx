import { mdiCloudOffOutline } from '@mdi/js';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { Icon } from './Icon';
import styles from './OfflineBar.module.css';

export function OfflineBar() {
  if (useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())) return null;
  return (
    <p role="alert" data-tone="danger" className={`inline small ${styles.bar}`}>
      <Icon path={mdiCloudOffOutline} size={18} />
      Offline. This page may be out of date.
    </p>
  );
}
