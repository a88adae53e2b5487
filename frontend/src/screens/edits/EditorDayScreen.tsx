import { dayOf, showWeekday } from '@dormer/domain';
import { DayPager } from '../../components/calendar/DayPager';
import { Button } from '../../components/common/Button';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { EmptyState } from '../../components/common/States';
import { useOpenTask } from '../../components/edits/useOpenTask';
import { useMembership } from '../../hooks/useMembership';
import { useDayParam } from '../../hooks/useParam';
import { usePages, useRead } from '../../hooks/useRead';
import { useToday } from '../../hooks/useToday';

export function EditorDayScreen() {
  const { member, company } = useMembership();
  const today = useToday();
  const [day, setDay] = useDayParam();
  const tasks = usePages('listTasks', { editorId: member.id, day });
  const { cardFor, detail } = useOpenTask(tasks, day);

  const open = useRead('listTasks', { editorId: member.id, limit: 200 }).data?.items ?? [];
  const dueDays = open.map(({ deadline }) => dayOf(deadline, company.timeZone)).sort();
  const next = dueDays.find((due) => due > day);

  const empty = (
    <EmptyState
      icon="image-check-outline"
      title={day === today ? 'Nothing due today' : 'Nothing due this day'}
      message={
        next
          ? `Your next edit is due ${showWeekday(next)}.`
          : 'You will be told when an edit is assigned to you.'
      }
    >
      {next && <Button kind="outlined" label="Go to that day" onPress={() => setDay(next)} />}
    </EmptyState>
  );

  return (
    <ListBeside
      detail={detail}
      list={
        <DayPager
          day={day}
          onChange={setDay}
          countOn={(each) => dueDays.filter((due) => due === each).length}
        >
          <PagedList from={tasks} renderItem={cardFor} empty={empty} />
        </DayPager>
      }
    />
  );
}
