import type { JobDetail } from '@dormer/domain';
import { Button } from '../../components/common/Button';
import { Fact } from '../../components/common/Fact';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { FormPage } from '../../components/form/FormFrames';
import { ReelLength, ReelQuestions } from '../../components/reel/ReelQuestions';
import { RunningTime, ScriptFields } from '../../components/reel/ScriptFields';
import { useReelWriter } from '../../components/reel/useReelWriter';
import { useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';

export function ReelWriterScreen({ route }: ScreenProps<'ReelWriter'>) {
  const { id, scriptId } = route.params;
  return (
    <Loaded from={useRead('getJob', { id })}>
      {(job) => <ReelForm job={job} scriptId={scriptId} />}
    </Loaded>
  );
}

function ReelForm({ job, scriptId }: { job: JobDetail; scriptId?: string }) {
  const saved = job.reelScripts.find(({ id }) => id === scriptId);
  const { brief, script, hasScript, hasAssistant, writeByHand } = useReelWriter(job.id, saved);
  const asking = {
    draft: brief,
    call: 'draftReelScript',
    submitLabel: brief.problem ? 'Retry' : 'Write script',
    summary: (
      <Inline>
        <Button
          kind="text"
          label="Write by hand"
          disabled={brief.isSubmitting}
          onPress={writeByHand}
        />
      </Inline>
    ),
  } as const;
  const editing = {
    draft: { ...script, isDirty: script.isDirty || brief.isDirty },
    call: saved ? 'updateReelScript' : 'createReelScript',
    submitLabel: 'Save to job',
    summary: <RunningTime script={script} brief={brief} />,
  } as const;

  return (
    <FormPage {...(hasScript ? editing : asking)}>
      <Fact icon="map-marker-outline">{job.address}</Fact>
      {hasAssistant ? (
        <ReelQuestions brief={brief} hasScript={hasScript} />
      ) : (
        <Section>
          <ReelLength brief={brief} />
        </Section>
      )}
      {hasScript && <ScriptFields script={script} />}
    </FormPage>
  );
}
