import { availability, skippedServices, type Service } from '@dormer/domain';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { Stack } from '../common/Stack';
import { FormSheet } from '../form/FormFrames';
import { CheckField, SwitchField } from '../form/SwitchField';

export interface Bookable {
  id: string;
  name: string;
  takesBookings: boolean;
  skippedIds: string[];
}

const schema = skippedServices.extend({ takesBookings: availability.shape.takesBookings });

interface Props {
  person: Bookable;
  services: Service[];
  onClose(): void;
}

export function BookableSheet({ person, services, onClose }: Props) {
  const perform = usePerform();
  const draft = useDraft(
    schema,
    { memberId: person.id, serviceIds: person.skippedIds, takesBookings: person.takesBookings },
    async ({ takesBookings, ...skipped }) => {
      await perform('setSkippedServices', skipped);
      await perform('updateAvailability', { id: person.id, takesBookings });
      onClose();
    },
  );
  const { takesBookings, serviceIds: skippedIds } = draft.values;

  return (
    <FormSheet
      title={person.name}
      draft={draft}
      call="setSkippedServices"
      submitLabel="Save"
      onClose={onClose}
    >
      <SwitchField
        label="Takes online bookings"
        hint="You can still give them any job yourself."
        {...draft.field('takesBookings')}
      />
      {takesBookings && (
        <Stack gap="none" role="group" aria-label="Services">
          {services.map(({ id, name }) => (
            <CheckField
              key={id}
              label={name}
              value={!skippedIds.includes(id)}
              onChange={(does) =>
                draft.set(
                  'serviceIds',
                  does ? skippedIds.filter((each) => each !== id) : [...skippedIds, id],
                )
              }
            />
          ))}
        </Stack>
      )}
    </FormSheet>
  );
}
