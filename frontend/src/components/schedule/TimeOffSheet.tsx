import { plural, timeOffDraft } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform, useToast } from '../../hooks/usePerform';
import { useToday } from '../../hooks/useToday';
import { DayField } from '../form/DateFields';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

export function TimeOffSheet({ memberId, onClose }: { memberId: string; onClose(): void }) {
  const perform = usePerform();
  const toast = useToast();
  const today = useToday();
  const blank = { memberId, firstDay: '', lastDay: '', note: '' };
  const draft = useDraft(timeOffDraft, blank, async (values) => {
    const { bookedShoots } = await perform('addTimeOff', values);
    toast(
      `Time off added${bookedShoots > 0 ? `, with ${plural(bookedShoots, 'shoot')} still booked` : ''}`,
    );
    onClose();
  });
  const { values, field, set } = draft;

  function startOn(day: string) {
    set('firstDay', day);
    if (values.lastDay < day) set('lastDay', day);
  }

  return (
    <FormSheet
      title="Time off"
      draft={draft}
      call="addTimeOff"
      submitLabel="Add time off"
      onClose={onClose}
    >
      <DayField label="First day" min={today} {...field('firstDay')} onChange={startOn} />
      <DayField label="Last day" min={values.firstDay || today} {...field('lastDay')} />
      <TextField
        label="Note"
        hint="Other crew do not see this."
        onSubmit={draft.submit}
        {...field('note')}
      />
    </FormSheet>
  );
}
