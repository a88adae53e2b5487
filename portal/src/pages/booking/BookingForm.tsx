import { needsSize } from '@dormer/domain';
import { mdiCalendarClockOutline, mdiCameraOutline, mdiHomeOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../components/Form';
import { Notice, Section } from '../../components/Surfaces';
import { ServiceChoices } from './ServiceChoices';
import { SlotPicker } from '../../components/slots/SlotPicker';
import type { Booking } from './useBooking';

interface GroupProps {
  booking: Booking;
  name: 'serviceIds' | 'startAt';
  children: ReactNode;
}

/** A field made of many controls. Its error takes the focus when it is the form's first. */
function FieldGroup({ booking, name, children }: GroupProps) {
  const {
    field: { ref },
    fieldState: { error },
  } = useController({ name, control: booking.draft.form.control });
  return (
    <>
      {error && (
        <div ref={ref} tabIndex={-1}>
          <Notice tone="danger">{error.message}</Notice>
        </div>
      )}
      {children}
    </>
  );
}

function PropertyFields({ booking: { draft, chosen } }: { booking: Booking }) {
  return (
    <>
      <Field
        label="Address"
        hint="Street, city and ZIP or postal code, so that we can plan the drive."
        autoComplete="off"
        autoCapitalize="words"
        {...draft.field('address')}
      />
      <Field
        label="Size in square feet"
        hint={needsSize(chosen) ? 'The size sets the price.' : 'Optional.'}
        inputMode="numeric"
        autoComplete="off"
        {...draft.field('sqft')}
      />
      <Field
        label="Access notes"
        hint="Optional. A lockbox or gate code, or who will meet us."
        rows={2}
        {...draft.field('accessNotes')}
      />
    </>
  );
}

export function BookingForm({ booking }: { booking: Booking }) {
  const { values, filled, priced, canBeTimed, set } = booking;
  return (
    <>
      <Section title="What do you need?" icon={mdiCameraOutline}>
        <FieldGroup booking={booking} name="serviceIds">
          <ServiceChoices
            value={priced.serviceIds}
            sqft={filled.sqft}
            onChange={(serviceIds) => set({ serviceIds })}
          />
        </FieldGroup>
      </Section>
      <Section title="Where is it?" icon={mdiHomeOutline}>
        <PropertyFields booking={booking} />
      </Section>
      <Section title="When suits you?" icon={mdiCalendarClockOutline}>
        {canBeTimed ? (
          <FieldGroup booking={booking} name="startAt">
            <SlotPicker
              shoot={{ serviceIds: priced.serviceIds, sqft: filled.sqft, address: filled.address }}
              value={values.startAt}
              isHeld={!!booking.inReview}
              onChange={(startAt) => set({ startAt })}
            />
          </FieldGroup>
        ) : (
          <p className="muted">Choose a main service to see the open times.</p>
        )}
      </Section>
    </>
  );
}
