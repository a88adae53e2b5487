import { problemOf, type JobDetail } from '@dormer/domain';
import { useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { usePermissions } from '../../hooks/useMembership';
import { useMoveJob } from '../../hooks/useMoves';
import { usePerform, useToast } from '../../hooks/usePerform';
import { usePhotographerOptions } from '../../hooks/usePhotographerOptions';
import { useGo } from '../../navigation/screen';
import { dial } from '../../utils/contact';
import { useConfirm } from '../common/Confirm';
import { OptionSheet } from '../common/OptionSheet';
import { ActionTile, Tiles } from '../common/Tiles';

export function JobActions({ job }: { job: JobDetail }) {
  const go = useGo();
  const copy = useCopy();
  const { may } = usePermissions();
  const { phone } = job.client;
  return (
    <Tiles>
      {phone && <ActionTile icon="phone-outline" label="Call client" onPress={() => dial(phone)} />}
      <ActionTile
        icon="content-copy"
        label="Copy address"
        onPress={() => copy(job.address, 'Address')}
      />
      <ActionTile
        icon="message-text-outline"
        label="Job chat"
        onPress={() => go.navigate('Thread', { threadId: job.id })}
      />
      {may('updateJob') && <OwnerTiles job={job} />}
    </Tiles>
  );
}

function OwnerTiles({ job }: { job: JobDetail }) {
  const go = useGo();
  const perform = usePerform();
  const toast = useToast();
  const confirm = useConfirm();
  const moveJob = useMoveJob();
  const photographers = usePhotographerOptions(job);
  const disabled = !usePermissions().can('updateJob');
  const [isAssigning, setAssigning] = useState(false);

  const assign = (photographerId: string | null) =>
    perform('updateJob', { id: job.id, updatedAt: job.updatedAt, photographerId }).catch(
      (error: unknown) => toast(problemOf(error).message),
    );

  async function cancel() {
    const question = {
      title: 'Cancel this job?',
      message: 'Its time is freed, and its open edits leave the queue. You can restore it later.',
      action: 'Cancel job',
      dismiss: 'Keep it',
    };
    if (await confirm(question)) await moveJob(job, 'cancelled');
  }

  return (
    <>
      <ActionTile
        icon="pencil-outline"
        label="Edit job"
        disabled={disabled}
        onPress={() => go.navigate('JobForm', { id: job.id })}
      />
      <ActionTile
        icon="account-switch-outline"
        label="Assign crew"
        disabled={disabled}
        onPress={() => setAssigning(true)}
      />
      {job.stage !== 'cancelled' && (
        <ActionTile
          icon="calendar-remove-outline"
          label="Cancel job"
          disabled={disabled}
          onPress={cancel}
        />
      )}
      {isAssigning && (
        <OptionSheet
          title="Photographer"
          options={photographers}
          value={job.photographerId}
          onPick={assign}
          onClose={() => setAssigning(false)}
        />
      )}
    </>
  );
}
