import type { JobDetail } from '@dormer/domain';
import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { usePermissions } from '../../hooks/useMembership';
import { useMoveJob } from '../../hooks/useMoves';
import { usePerform } from '../../hooks/usePerform';
import { usePhotographerOptions } from '../../hooks/usePhotographerOptions';
import { useGo } from '../../navigation/screen';
import { dial, writeTo } from '../../utils/contact';
import { useConfirm } from '../common/Confirm';
import { OptionSheet } from '../common/OptionSheet';
import { ActionTiles } from '../common/Tiles';

const CANCEL = {
  title: 'Cancel this job?',
  message:
    'Its open edits leave the queue, and the client and crew are told if the shoot is still to come. A sent invoice stays open until you void it. You can restore the job later.',
  action: 'Cancel job',
  dismiss: 'Keep it',
};

export function JobActions({ job }: { job: JobDetail }) {
  const go = useGo();
  const copy = useCopy();
  const confirm = useConfirm();
  const moveJob = useMoveJob();
  const { may, can } = usePermissions();
  const [isAssigning, setAssigning] = useState(false);
  const { phone, email } = job.client;
  const disabled = !can('updateJob');
  const mayRebook = may('updateJob') && job.stage !== 'cancelled';

  const chat = () => go.navigate('Thread', { threadId: job.id });
  const edit = () => go.navigate('JobForm', { id: job.id });
  const assign = () => setAssigning(true);
  const cancel = async () => (await confirm(CANCEL)) && moveJob(job, 'cancelled');
  return (
    <>
      <ActionTiles
        actions={[
          phone
            ? { icon: 'phone-outline', label: 'Call client', onPress: () => dial(phone) }
            : { icon: 'email-outline', label: 'E-mail client', onPress: () => writeTo(email) },
          {
            icon: 'content-copy',
            label: 'Copy address',
            onPress: () => copy(job.address, 'Address'),
          },
          { icon: 'message-text-outline', label: 'Job chat', onPress: chat },
          may('updateJob') && {
            icon: 'pencil-outline',
            label: 'Edit job',
            disabled,
            onPress: edit,
          },
          mayRebook && {
            icon: 'account-switch-outline',
            label: 'Assign crew',
            disabled,
            onPress: assign,
          },
          mayRebook && {
            icon: 'calendar-remove-outline',
            label: 'Cancel job',
            disabled,
            onPress: cancel,
          },
        ]}
      />
      {isAssigning && <CrewSheet job={job} onClose={() => setAssigning(false)} />}
    </>
  );
}

function CrewSheet({ job, onClose }: { job: JobDetail; onClose(): void }) {
  const perform = usePerform();
  const { id, updatedAt } = job;
  return (
    <OptionSheet
      title="Photographer"
      options={usePhotographerOptions(job)}
      value={job.photographerId}
      onPick={(photographerId) => perform('updateJob', { id, updatedAt, photographerId })}
      onClose={onClose}
    />
  );
}
