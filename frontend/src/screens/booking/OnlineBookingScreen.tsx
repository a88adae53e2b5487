import { companySettings } from '@dormer/domain';
import { BookableCrew } from '../../components/booking/BookableCrew';
import { BrandColorField } from '../../components/booking/BrandColorField';
import { Section } from '../../components/common/Section';
import { FormPage } from '../../components/form/FormFrames';
import { NumberField } from '../../components/form/NumberField';
import { useCompanyDraft } from '../../hooks/useCompanyDraft';

const schema = companySettings.pick({
  brandColor: true,
  bookingNoticeHours: true,
  changeCutoffHours: true,
  defaultDriveMin: true,
});

export function OnlineBookingScreen() {
  const draft = useCompanyDraft(schema);

  return (
    <FormPage
      draft={draft}
      call="updateCompany"
      submitLabel="Save"
      side={
        <Section title="Your colour" icon="palette-outline">
          <BrandColorField
            label="Colour"
            hint="For your portal and e-mails. It is darkened or lightened where text needs that."
            {...draft.field('brandColor')}
          />
        </Section>
      }
    >
      <BookableCrew />
      <Section title="Times" icon="clock-outline">
        <NumberField
          label="Notice"
          unit="hours"
          hint="Clients cannot book a shoot that starts sooner than this."
          {...draft.field('bookingNoticeHours')}
        />
        <NumberField
          label="Cut-off for changes"
          unit="hours"
          hint="Closer to the shoot than this, clients contact you to reschedule or cancel."
          {...draft.field('changeCutoffHours')}
        />
        <NumberField
          label="Usual drive"
          unit="min"
          hint="Left between two shoots when the distance is not known."
          {...draft.field('defaultDriveMin')}
        />
      </Section>
    </FormPage>
  );
}
