import type { EditTask } from '@dormer/domain';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { useConfirm } from '../common/Confirm';
import { ActionTiles } from '../common/Tiles';

export function TaskTiles({ task, onRemoved }: { task: EditTask; onRemoved(): void }) {
  const go = useGo();
  const perform = usePerform();
  const confirm = useConfirm();
  const { may, can } = usePermissions();

  async function remove() {
    const question = {
      title: 'Remove this edit?',
      message: 'Its notes and deadline are deleted. Any finals stay on the job.',
      action: 'Remove',
    };
    if (await confirm(question)) await perform('removeTask', { id: task.id }).then(onRemoved);
  }

  return (
    <ActionTiles
      actions={[
        {
          icon: 'home-outline',
          label: 'Open job',
          onPress: () => go.navigate('Job', { id: task.jobId }),
        },
        {
          icon: 'message-text-outline',
          label: 'Job chat',
          onPress: () => go.navigate('Thread', { threadId: task.jobId }),
        },
        may('removeTask') && {
          icon: 'delete-outline',
          label: 'Remove edit',
          disabled: !can('removeTask'),
          onPress: remove,
        },
      ]}
    />
  );
}
