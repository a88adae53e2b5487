import { useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { BriefingStrip } from '../../components/briefing/BriefingStrip';
import { CreateButton } from '../../components/common/Button';
import { Stack } from '../../components/common/Stack';
import { EmptyState, Loaded } from '../../components/common/States';
import { Board } from '../../components/pipeline/Board';
import { CancelledJobs } from '../../components/pipeline/CancelledJobs';
import { FirstSteps } from '../../components/pipeline/FirstSteps';
import {
  NO_FILTERS,
  PipelineFilters,
  useJobFilter,
} from '../../components/pipeline/PipelineFilters';
import { SetupChecklist } from '../../components/pipeline/SetupChecklist';
import { usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';

// In a shorter window the whole screen scrolls, or the strips above would leave the cards no room.
const MIN_HEIGHT = 500;

export function PipelineScreen({ navigation }: ScreenProps<'Pipeline'>) {
  const { may, can } = usePermissions();
  const minHeight = MIN_HEIGHT * useWindowDimensions().fontScale;
  const [filters, setFilters] = useState(NO_FILTERS);
  const filter = useJobFilter(filters);
  const pipeline = useRead('getPipeline', filter, { keepPrevious: true });
  const hasJobs = pipeline.data?.columns.some(({ count }) => count > 0);
  const isNarrowed = !!(filter.q || filter.from || filter.memberId);

  return (
    <Stack fill gap="none">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={{ flex: 1, minHeight }}
      >
        {(hasJobs || isNarrowed) && <SetupChecklist folded />}
        <BriefingStrip />
        <PipelineFilters filters={filters} onChange={setFilters} />
        {filters.cancelled ? (
          <CancelledJobs filter={filter} />
        ) : (
          <Loaded from={pipeline}>
            {({ columns }) => {
              if (hasJobs) return <Board columns={columns} filter={filter} />;
              if (!isNarrowed) return <FirstSteps />;
              return (
                <EmptyState
                  icon="magnify"
                  title="No jobs match"
                  message="Try another search, or widen the filters."
                  action={{ label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) }}
                />
              );
            }}
          </Loaded>
        )}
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
