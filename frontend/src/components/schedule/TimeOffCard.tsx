import { showTimeOff, type Availability, type TimeOff } from '@dormer/domain';
import { useState } from 'react';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { TimeOffSheet } from './TimeOffSheet';

export function TimeOffCard({ memberId, timeOff }: Pick<Availability, 'memberId' | 'timeOff'>) {
  const { can } = usePermissions();
  const perform = usePerform();
  const confirm = useConfirm();
  const [isAdding, setAdding] = useState(false);

  async function remove(days: TimeOff) {
    const message = `${showTimeOff(days)} will be open for bookings again.`;
    if (await confirm({ title: 'Remove this time off?', message, action: 'Remove' }))
      await perform('removeTimeOff', { id: days.id });
  }

  return (
    <Section
      title="Time off"
      icon="beach"
      rows
      action={{
        label: 'Add',
        icon: 'plus',
        disabled: !can('addTimeOff'),
        onPress: () => setAdding(true),
      }}
    >
      {timeOff.length === 0 && <Txt muted>No time off is coming up.</Txt>}
      {timeOff.map((days) => (
        <Row
          key={days.id}
          title={showTimeOff(days)}
          subtitle={days.note}
          control={
            <IconButton
              icon="delete-outline"
              label={`Remove ${showTimeOff(days)}`}
              disabled={!can('removeTimeOff')}
              onPress={() => remove(days)}
            />
          }
        />
      ))}
      {isAdding && <TimeOffSheet memberId={memberId} onClose={() => setAdding(false)} />}
    </Section>
  );
}
