import {
  fitShots,
  reelAsText,
  reelBrief,
  reelWording,
  type ReelScript,
  type ReelWording,
} from '@dormer/domain';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useGo } from '../../navigation/screen';
import { useAppSelector } from '../../store/hooks';
import { useConfirm } from '../common/Confirm';

const NO_ANSWERS = { highlights: '', targetBuyer: '', tone: '', seconds: 30 } as const;
const FIRST_SHOTS = ['Wide', 'Walk-through', 'Close-up'].map((shotType) => ({
  shotType,
  subject: '',
  seconds: 1,
}));
const REPLACE = {
  title: 'Replace this script?',
  message: 'A new script takes the place of the hook and shots below.',
  action: 'Write again',
};

export const useHasAssistant = () =>
  useAppSelector((state) => state.session.me?.hasAssistant !== false);

export type ReelWriter = ReturnType<typeof useReelWriter>;

/** Two forms: submitting `brief` writes a script into `script`, and submitting that saves it. */
export function useReelWriter(jobId: string, saved?: ReelScript) {
  const go = useGo();
  const perform = usePerform();
  const toast = useToast();
  const confirm = useConfirm();
  const hasAssistant = useHasAssistant();
  const [asWritten, setAsWritten] = useState<string>();

  const brief = useDraft(reelBrief, saved?.answers ?? NO_ANSWERS, async (answers) => {
    const hasOwnWork = hasScript && reelAsText(script.values) !== asWritten;
    if (hasOwnWork && !(await confirm(REPLACE))) return false;
    fill(await perform('draftReelScript', { id: jobId, answers }));
  });
  const blankShots = fitShots(FIRST_SHOTS, brief.values.seconds);
  const script = useDraft(
    reelWording,
    { hook: saved?.hook ?? '', shots: saved?.shots ?? (hasAssistant ? [] : blankShots) },
    save,
  );
  const hasScript = script.values.shots.length > 0;

  function fill(wording: ReelWording) {
    script.set('hook', wording.hook);
    script.set('shots', wording.shots);
    setAsWritten(reelAsText(wording));
  }

  async function save(wording: ReelWording): Promise<void> {
    const content = { ...wording, answers: brief.values };
    if (saved) await perform('updateReelScript', { id: saved.id, ...content });
    else await perform('createReelScript', { id: jobId, ...content });
    brief.markSaved();
    toast('Script saved to the job');
    go.popTo('Job', { id: jobId });
  }

  const writeByHand = () => fill({ hook: '', shots: blankShots });
  return { brief, script, hasScript, hasAssistant, writeByHand };
}
