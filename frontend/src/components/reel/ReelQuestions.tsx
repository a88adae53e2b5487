import { REEL_LENGTHS } from '@dormer/domain';
import { useState } from 'react';
import { usePermissions } from '../../hooks/useMembership';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { TextField } from '../form/TextField';
import type { ReelWriter } from './useReelWriter';

/** Once there is a script, the questions fold away to make room for it. */
export function ReelQuestions({ brief, hasScript }: Pick<ReelWriter, 'brief' | 'hasScript'>) {
  const { can } = usePermissions();
  const [isReopened, setReopened] = useState(false);
  const isFolded = hasScript && !isReopened && !brief.hasFieldErrors;
  const { seconds, highlights } = brief.values;

  function writeAgain() {
    // The field would fold away again as soon as typing in it cleared its error.
    if (!highlights.trim()) setReopened(true);
    return brief.submit();
  }

  return (
    <Section
      title="Four questions"
      icon="comment-question-outline"
      action={isFolded && { label: 'Change', onPress: () => setReopened(true) }}
    >
      {isFolded ? (
        <Txt muted numberOfLines={2}>
          {[`${seconds} seconds`, highlights].filter(Boolean).join(' · ')}
        </Txt>
      ) : (
        <QuestionFields brief={brief} />
      )}
      {hasScript && brief.problem && <Notice tone="danger">{brief.problem}</Notice>}
      {hasScript && (
        <Inline>
          <Button
            kind="outlined"
            icon="refresh"
            label={brief.problem ? 'Retry' : 'Write again'}
            disabled={!can('draftReelScript')}
            onPress={writeAgain}
          />
        </Inline>
      )}
    </Section>
  );
}

function QuestionFields({ brief }: Pick<ReelWriter, 'brief'>) {
  const { field } = brief;
  return (
    <>
      <TextField
        label="Property highlights"
        kind="long"
        hint="What stands out? The view, a new kitchen, the afternoon light."
        {...field('highlights')}
      />
      <TextField
        label="Target buyer"
        hint="This picks which features to show. The script never says who should live there."
        {...field('targetBuyer')}
      />
      <TextField
        label="Tone adjustment"
        hint="Leave it empty for your usual brand voice, or try “more playful”."
        {...field('tone')}
      />
      <ReelLength brief={brief} />
    </>
  );
}

export function ReelLength({ brief: { set, values } }: Pick<ReelWriter, 'brief'>) {
  return (
    <Stack gap="none" role="group" aria-label="Reel length">
      <Txt kind="small" muted>
        Reel length
      </Txt>
      <Inline wrap>
        {REEL_LENGTHS.map((length) => (
          <Chip
            key={length}
            label={`${length} s`}
            selected={length === values.seconds}
            onPress={() => set('seconds', length)}
          />
        ))}
      </Inline>
    </Stack>
  );
}
