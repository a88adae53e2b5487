import { fairHousingFlags, MIN_SHOTS, SHOT_TYPES, type ShotDraft } from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { IconButton } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { NumberField } from '../form/NumberField';
import { ChoiceField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { FlagNotice } from './FlagNotice';
import type { ReelWriter } from './useReelWriter';

interface Props extends Pick<ReelWriter, 'script'> {
  shot: ShotDraft;
  index: number;
}

export function ShotFields({ script: { field, set, values }, shot, index }: Props) {
  const { isPhone } = useWidth();
  const n = index + 1;
  const others = values.shots.filter((_, at) => at !== index);
  const moveTo = (at: number) => set('shots', [...others.slice(0, at), shot, ...others.slice(at)]);
  const types = [...new Set([...SHOT_TYPES, shot.shotType])].map((value) => ({
    value,
    label: value,
  }));
  return (
    <Stack gap="sm" role="group" aria-label={`Shot ${n}`}>
      <Inline gap="none">
        <Stack fill>
          <Txt kind="label">Shot {n}</Txt>
        </Stack>
        <IconButton
          icon="arrow-up"
          label={`Move shot ${n} up`}
          disabled={index === 0}
          onPress={() => moveTo(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move shot ${n} down`}
          disabled={index === others.length}
          onPress={() => moveTo(index + 1)}
        />
        <IconButton
          icon="delete-outline"
          label={`Remove shot ${n}`}
          disabled={others.length < MIN_SHOTS}
          onPress={() => set('shots', others)}
        />
      </Inline>
      <Stack gap="sm" style={!isPhone && styles.sideBySide}>
        <Stack fill={!isPhone}>
          <TextField label="Subject" kind="long" {...field(`shots.${index}.subject`)} />
        </Stack>
        <Inline top style={!isPhone && styles.framing}>
          <Stack fill>
            <ChoiceField label="Shot type" options={types} {...field(`shots.${index}.shotType`)} />
          </Stack>
          <Stack style={styles.seconds}>
            <NumberField label="Seconds" {...field(`shots.${index}.seconds`)} />
          </Stack>
        </Inline>
      </Stack>
      <FlagNotice flags={fairHousingFlags(shot.subject)} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  sideBySide: { flexDirection: 'row' },
  framing: { width: 300 },
  seconds: { width: 104 },
});
