import { fairHousingFlags, fitShots, MAX_SHOTS, reelAsText, runningTime } from '@dormer/domain';
import { useCopy } from '../../hooks/useCopy';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { TextField } from '../form/TextField';
import { FlagNotice } from './FlagNotice';
import { ShotFields } from './ShotFields';
import type { ReelWriter } from './useReelWriter';

const NEW_SHOT = { shotType: 'Wide', subject: '', seconds: 3 };

export function ScriptFields({ script }: Pick<ReelWriter, 'script'>) {
  const copy = useCopy();
  const { hook, shots } = script.values;
  const copyText = () => copy(reelAsText(script.values), 'Script');
  return (
    <Section
      title="Script"
      icon="movie-open-outline"
      action={{ label: 'Copy as text', icon: 'content-copy', onPress: copyText }}
    >
      <TextField
        label="Hook"
        kind="long"
        hint="The opening line, said or shown in the first seconds."
        {...script.field('hook')}
      />
      <FlagNotice flags={fairHousingFlags(hook)} />
      {shots.map((shot, index) => (
        <ShotFields key={index} script={script} shot={shot} index={index} />
      ))}
      <Button
        kind="outlined"
        icon="plus"
        label="Add shot"
        disabled={shots.length >= MAX_SHOTS}
        onPress={() => script.set('shots', [...shots, NEW_SHOT])}
      />
    </Section>
  );
}

/** The shots' total, with a way to make it the reel's length. */
export function RunningTime({ script, brief }: Pick<ReelWriter, 'script' | 'brief'>) {
  const { shots } = script.values;
  const { seconds } = brief.values;
  const total = runningTime(shots);
  return (
    <Inline wrap gap="none">
      <Txt kind="small" bold tone={total === seconds ? 'success' : 'warning'}>
        {total} of {seconds} s
      </Txt>
      {total !== seconds && shots.length <= seconds && (
        <Button
          kind="text"
          label="Fit"
          description={`Fit the shots to ${seconds} seconds`}
          onPress={() => script.set('shots', fitShots(shots, seconds))}
        />
      )}
    </Inline>
  );
}
