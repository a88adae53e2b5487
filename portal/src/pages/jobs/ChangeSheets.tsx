import type { PortalJob } from '@dormer/domain';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { toast } from '../../components/Toasts';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { whenText } from '../../utils/dates';
import { SlotPicker } from '../../components/slots/SlotPicker';
import styles from './ChangeSheets.module.css';

interface Props {
  job: PortalJob;
  onClose(): void;
}

export function RescheduleSheet({ job: { id, startAt: booked }, onClose }: Props) {
  const { timeZone } = useStorefront();
  const [startAt, setStartAt] = useState('');
  const isNew = startAt !== '' && startAt !== booked;

  async function move() {
    await perform('rescheduleOwnJob', { id, startAt });
    toast('Your shoot is rescheduled');
    onClose();
  }

  return (
    <Sheet title="Reschedule" onClose={onClose}>
      <p className="small muted">It is now on {whenText(booked, timeZone)}.</p>
      <SlotPicker shoot={{ id }} value={startAt} onChange={setStartAt} />
      <div className={`stack ${styles.foot}`}>
        <Button disabled={!isNew} onClick={move}>
          {isNew ? `Move to ${whenText(startAt, timeZone)}` : 'Choose a new time'}
        </Button>
      </div>
    </Sheet>
  );
}

export function CancelSheet({ job: { id, address, startAt }, onClose }: Props) {
  const { timeZone } = useStorefront();

  async function cancel() {
    await perform('cancelOwnJob', { id });
    toast('Your shoot is cancelled');
    onClose();
  }

  return (
    <Sheet title="Cancel this shoot?" onClose={onClose}>
      <p>
        {address}, on {whenText(startAt, timeZone)}. Someone else may then take its time.
      </p>
      <Button kind="danger" onClick={cancel}>
        Cancel shoot
      </Button>
      <Button kind="outlined" onClick={onClose}>
        Keep it
      </Button>
    </Sheet>
  );
}
