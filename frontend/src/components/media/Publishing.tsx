import { awaitsPublishing, plural, showFinalCounts, type JobDetail } from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { usePermissions } from '../../hooks/useMembership';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { useFinalActions } from './useFinalActions';

/** What the client can see of a job's finals, and the button that shows them the rest. */
export function Publishing({ job }: { job: JobDetail }) {
  const { may, can } = usePermissions();
  const actions = useFinalActions(job.id);
  const { files } = job;
  const waiting = files.filter(awaitsPublishing);
  const current = files.filter(({ status, replacedById }) => status !== 'failed' && !replacedById);
  const counts = [
    ['published', 'success', files.filter(({ published }) => published)],
    ['not published', 'warning', waiting],
    ['replaced', 'neutral', files.filter(({ replacedById }) => replacedById)],
    ['processing', 'info', files.filter(({ status }) => status === 'processing')],
    ['failed', 'danger', files.filter(({ status }) => status === 'failed')],
  ] as const;

  return (
    <Inline wrap spread gap="md">
      <Stack gap="sm" style={styles.counts}>
        <Txt>{showFinalCounts(current)}</Txt>
        <Inline wrap gap="xs">
          {counts.map(
            ([word, tone, { length }]) =>
              length > 0 && <Pill key={word} tone={tone} label={`${length} ${word}`} />,
          )}
        </Inline>
      </Stack>
      {may('publishFiles') && waiting.length > 0 && (
        <Button
          kind="create"
          icon="send-outline"
          label={`Publish ${plural(waiting.length, 'file')}`}
          disabled={!can('publishFiles')}
          onPress={() => actions.publish(waiting)}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({ counts: { flexShrink: 1 } });
