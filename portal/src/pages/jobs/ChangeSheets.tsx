import { dayOf, showWhen, type PortalJob } from '@dormer/domain';
import { mdiCalendarOutline, mdiMapMarkerOutline } from '@mdi/js';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Sheet, SheetFoot } from '../../components/Sheet';
import { Fact } from '../../components/Surfaces';
import { toast } from '../../components/Toasts';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import { whenText } from '../../utils/dates';
import { SlotPicker } from '../../components/slots/SlotPicker';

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
      <SlotPicker
        shoot={{ id }}
        firstDay={dayOf(booked, timeZone)}
        value={startAt}
        onChange={setStartAt}
      />
      <SheetFoot>
        <Button disabled={!isNew} onClick={move}>
          {isNew ? `Move to ${showWhen(startAt, timeZone)}` : 'Choose a new time'}
        </Button>
      </SheetFoot>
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
      <div className="stack tight">
        <Fact icon={mdiMapMarkerOutline}>{address}</Fact>
        <Fact icon={mdiCalendarOutline}>{whenText(startAt, timeZone)}</Fact>
      </div>
      <p>Someone else may then take its time.</p>
      <Button kind="danger" onClick={cancel}>
        Cancel shoot
      </Button>
      <Button kind="outlined" onClick={onClose}>
        Keep it
      </Button>
    </Sheet>
  );
}
