import { id, jobDraft, quote, type JobDetail } from '@dormer/domain';
import * as z from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { useMoney } from '../../hooks/useMoney';
import { usePhotographerOptions } from '../../hooks/usePhotographerOptions';
import { usePriceList } from '../../hooks/usePriceList';
import { Section } from '../common/Section';
import { Loaded } from '../common/States';
import { Txt } from '../common/Txt';
import { WhenField } from '../form/DateFields';
import { FormPage } from '../form/FormFrames';
import { NumberField } from '../form/NumberField';
import { ChoiceField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { DriveWarning } from '../schedule/DriveWarning';
import { ClientField } from './ClientField';
import { ServicesField } from './ServicesField';

export type JobValues = z.input<typeof jobDraft>;

// An imported order names no service of ours, and need not be given one.
const importedDraft = jobDraft.extend({ serviceIds: z.array(id) });

interface Props {
  job?: JobDetail;
  initial: JobValues;
  onSave(values: JobValues, changes: Partial<JobValues>): Promise<void>;
}

export function JobForm({ job, initial, onSave }: Props) {
  const money = useMoney();
  const priceList = usePriceList();
  const photographers = usePhotographerOptions(job);
  const draft = useDraft(job?.serviceIds.length === 0 ? importedDraft : jobDraft, initial, onSave);
  const { values, field, set } = draft;

  const quoteFor = ({ serviceIds, sqft }: JobValues) =>
    quote(priceList.data?.filter((service) => serviceIds.includes(service.id)) ?? [], sqft, job);

  /** The duration follows the quote, and can then be changed by hand. */
  function requote<Name extends 'serviceIds' | 'sqft'>(
    name: Name,
    value: Parameters<typeof set<Name>>[1],
  ) {
    set(name, value);
    const { durationMin, lines } = quoteFor({ ...values, [name]: value });
    if (lines.length > 0 && (name === 'serviceIds' || durationMin !== quoteFor(values).durationMin))
      set('durationMin', durationMin);
  }

  const total = values.serviceIds.length > 0 ? quoteFor(values).total : (job?.quoteTotal ?? 0);
  const pin = job?.address === values.address && { lat: job.lat, lng: job.lng };
  const booking = (
    <>
      <Section title="Services" icon="tag-outline">
        <Loaded from={priceList}>
          {(services) => (
            <ServicesField
              services={services}
              sqft={values.sqft}
              booked={job}
              {...field('serviceIds')}
              onChange={(ids) => requote('serviceIds', ids)}
            />
          )}
        </Loaded>
      </Section>
      <Section title="Schedule" icon="calendar-clock-outline">
        <WhenField label="Start" {...field('startAt')} />
        <NumberField label="Duration" unit="min" {...field('durationMin')} />
        <ChoiceField label="Photographer" options={photographers} {...field('photographerId')} />
        <DriveWarning jobId={job?.id} {...pin} {...values} />
      </Section>
    </>
  );
  return (
    <FormPage
      draft={draft}
      call={job ? 'updateJob' : 'createJob'}
      submitLabel={job ? 'Save job' : 'Create job'}
      side={booking}
      summary={
        <>
          <Txt kind="caption" muted>
            Quote, before tax
          </Txt>
          <Txt kind="cardTitle" aria-live="polite">
            {money(total)}
          </Txt>
        </>
      }
    >
      <Section title="Client" icon="account-tie-outline">
        <ClientField booked={job?.client} {...field('clientId')} />
      </Section>
      <Section title="Property" icon="home-outline">
        <TextField
          label="Address"
          kind="name"
          hint="Include the ZIP code, for drive times."
          {...field('address')}
        />
        <NumberField
          label="Size"
          unit="sq ft"
          {...field('sqft')}
          onChange={(sqft) => requote('sqft', sqft)}
        />
        <TextField
          label="Access notes"
          kind="long"
          hint="Lockbox, gate, contact on site. For owners and the photographer. A client sees only their own words."
          {...field('accessNotes')}
        />
      </Section>
    </FormPage>
  );
}
