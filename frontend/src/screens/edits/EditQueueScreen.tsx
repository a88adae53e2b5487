import {
  id,
  OPEN_TASK_GROUPS,
  TASK_STATE_LABELS,
  taskGroup,
  taskGroupOf,
  type EditTask,
} from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { Chip, ChipBar } from '../../components/common/Chips';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { Stack } from '../../components/common/Stack';
import { EmptyState } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { EditorLoads } from '../../components/edits/EditorLoads';
import { useOpenTask } from '../../components/edits/useOpenTask';
import { useParam } from '../../hooks/useParam';
import { usePages, useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';
import { space } from '../../styles/theme';

const groupOf = (task?: EditTask) => task && taskGroupOf(task.state);

export function EditQueueScreen({ navigation }: ScreenProps<'EditQueue'>) {
  const [group, setGroup] = useParam('group', taskGroup);
  const [editorId, setEditorId] = useParam('editor', id);
  const editor = useRead('listMembers', {}).data?.items.find((each) => each.id === editorId);
  const queue = useRead('getEditQueue', {}).data;
  const tasks = usePages('listTasks', { group, editorId });
  const { cardFor, detail } = useOpenTask(tasks, `${group} ${editorId}`);

  const isFiltered = !!(group ?? editorId);
  const loads = isFiltered ? [] : (queue?.editors ?? []);
  const counts = editorId ? undefined : queue?.counts;
  const groupStarts = tasks.data?.filter((task, at, all) => groupOf(task) !== groupOf(all[at - 1]));

  const list = (
    <PagedList
      from={tasks}
      header={
        loads.length > 0 ? (
          <EditorLoads editors={loads} onPick={(load) => setEditorId(load.id)} />
        ) : undefined
      }
      renderItem={(task) => (
        <Stack gap="sm">
          {groupStarts?.includes(task) && (
            <Txt kind="label" muted role="heading" aria-level={2}>
              {TASK_STATE_LABELS[taskGroupOf(task.state)]}
            </Txt>
          )}
          {cardFor(task)}
        </Stack>
      )}
      empty={
        isFiltered ? (
          <EmptyState icon="filter-outline" title="No edits match" message="Try another filter." />
        ) : (
          <EmptyState
            icon="image-check-outline"
            title="The queue is clear"
            message="To give an editor work, open a job and add an edit task."
            action={{ label: 'Choose a job', onPress: () => navigation.navigate('Pipeline') }}
          />
        )
      }
    />
  );

  return (
    <Stack fill gap="none" style={styles.screen}>
      <ChipBar>
        {editorId && (
          <Chip
            selected
            icon="close"
            label={editor?.name ?? 'One editor'}
            onPress={() => setEditorId(undefined)}
          />
        )}
        <Chip label="All open" selected={!group} onPress={() => setGroup(undefined)} />
        {OPEN_TASK_GROUPS.map((each) => (
          <Chip
            key={each}
            label={`${TASK_STATE_LABELS[each]}${counts ? ` (${counts[each]})` : ''}`}
            selected={each === group}
            onPress={() => setGroup(each)}
          />
        ))}
        <Chip label="Done" selected={group === 'done'} onPress={() => setGroup('done')} />
      </ChipBar>
      <ListBeside list={list} detail={detail} />
    </Stack>
  );
}

const styles = StyleSheet.create({ screen: { paddingTop: space.sm } });
