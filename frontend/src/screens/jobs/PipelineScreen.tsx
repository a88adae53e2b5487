import { ScrollView, useWindowDimensions } from 'react-native';
import { BriefingStrip } from '../../components/briefing/BriefingStrip';
import { Button, CreateButton } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Stack } from '../../components/common/Stack';
import { EmptyState, Loaded } from '../../components/common/States';
import { Board } from '../../components/pipeline/Board';
import { CancelledJobs } from '../../components/pipeline/CancelledJobs';
import { FirstSteps } from '../../components/pipeline/FirstSteps';
import { PipelineFilters } from '../../components/pipeline/PipelineFilters';
import { SetupChecklist } from '../../components/pipeline/SetupChecklist';
import { usePipelineFilters } from '../../components/pipeline/usePipelineFilters';
import { usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

// In a shorter window the whole screen scrolls, or the strips above would leave the cards no room.
const MIN_HEIGHT = 500;
const EVERY_JOB = {};

export function PipelineScreen({ navigation }: ScreenProps<'Pipeline'>) {
  const { may, can } = usePermissions();
  const minHeight = MIN_HEIGHT * useWindowDimensions().fontScale;
  const { isDesk } = useWidth();
  const filters = usePipelineFilters();
  const { filter, isNarrowed } = filters;
  const asked = useRead('getPipeline', filter, { keepPrevious: true });
  const isOutOfReach = !asked.data && asked.error?.code === 'UNREACHABLE';
  const kept = useRead('getPipeline', isOutOfReach ? EVERY_JOB : null);
  const pipeline = kept.data ? kept : asked;
  const hasJobs = pipeline.data?.columns.some(({ count }) => count > 0);

  const showHistory = () => filters.setHistory(true);
  const noMatch = (
    <EmptyState
      icon="magnify"
      title="No jobs match"
      message="Try another search, or widen the filters."
      action={{ label: 'Clear filters', onPress: filters.clear }}
    >
      {!filter.history && (
        <Button kind="text" label="Look in imported history" onPress={showHistory} />
      )}
    </EmptyState>
  );
  const board = (
    <>
      {kept.data && (
        <Notice banner tone="warning">
          Search and filters need a connection. These are all the jobs.
        </Notice>
      )}
      <Loaded from={pipeline}>
        {({ columns }) => {
          if (hasJobs) return <Board columns={columns} filter={kept.data ? EVERY_JOB : filter} />;
          return isNarrowed ? noMatch : <FirstSteps onHistory={showHistory} />;
        }}
      </Loaded>
    </>
  );

  return (
    <Stack fill gap="none">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flex: 1, minHeight }}
      >
        {(hasJobs || isNarrowed || !isDesk) && <SetupChecklist folded />}
        <BriefingStrip />
        <PipelineFilters filters={filters} />
        {filters.cancelled ? <CancelledJobs filter={filter} /> : board}
      </ScrollView>
      {may('createJob') && (
        <CreateButton
          label="New job"
          disabled={!can('createJob')}
          onPress={() => navigation.navigate('NewJob')}
        />
      )}
    </Stack>
  );
}
