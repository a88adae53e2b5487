import { reelAsText, runsShoot, type JobDetail, type ReelScript } from '@dormer/domain';
import { useCopy } from '../../hooks/useCopy';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FlagNotice } from './FlagNotice';
import { useHasAssistant } from './useReelWriter';

const DELETE = {
  title: 'Delete this script?',
  message: 'This cannot be undone.',
  action: 'Delete',
};

export function ReelScriptsCard({ job }: { job: JobDetail }) {
  const go = useGo();
  const { can } = usePermissions();
  const hasAssistant = useHasAssistant();
  const mayWrite = runsShoot(useMembership().member, job);
  if (!mayWrite && job.reelScripts.length === 0) return null;
  return (
    <Section
      title="Reel scripts"
      icon="movie-open-outline"
      action={
        mayWrite && {
          label: 'New script',
          icon: 'plus',
          disabled: !can('createReelScript'),
          onPress: () => go.navigate('ReelWriter', { id: job.id }),
        }
      }
    >
      {job.reelScripts.length === 0 && (
        <Txt kind="small" muted>
          {hasAssistant ? 'Answer four questions to get' : 'Plan a reel with'} a hook and a shot
          list.
        </Txt>
      )}
      {job.reelScripts.map((script) => (
        <SavedScript key={script.id} script={script} mayWrite={mayWrite} />
      ))}
    </Section>
  );
}

function SavedScript({ script, mayWrite }: { script: ReelScript; mayWrite: boolean }) {
  const go = useGo();
  const copy = useCopy();
  const perform = usePerform();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const { id, jobId, hook, shots, answers } = script;
  const remove = async () => (await confirm(DELETE)) && perform('removeReelScript', { id });
  return (
    <Stack gap="sm">
      <Txt kind="label" selectable>
        “{hook}”
      </Txt>
      <FlagNotice flags={script.flags} />
      <Stack gap="sm" role="list">
        {shots.map(({ n, shotType, subject, seconds }) => (
          <Inline key={n} top role="listitem">
            <Pill tone="info" label={String(n)} />
            <Stack fill gap="none">
              <Txt>{subject}</Txt>
              <Txt kind="small" muted>
                {shotType} · {seconds} s
              </Txt>
            </Stack>
          </Inline>
        ))}
      </Stack>
      <Inline gap="none">
        <Stack fill>
          <Txt kind="small" muted>
            {answers.seconds}-second reel
          </Txt>
        </Stack>
        <IconButton
          icon="content-copy"
          label="Copy script"
          onPress={() => copy(reelAsText(script), 'Script')}
        />
        {mayWrite && (
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit script"
              disabled={!can('updateReelScript')}
              onPress={() => go.navigate('ReelWriter', { id: jobId, scriptId: id })}
            />
            <IconButton
              icon="delete-outline"
              label="Delete script"
              disabled={!can('removeReelScript')}
              onPress={remove}
            />
          </>
        )}
      </Inline>
    </Stack>
  );
}
