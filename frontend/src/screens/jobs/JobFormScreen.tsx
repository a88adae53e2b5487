import { day as plainDay, instantAt, type JobDetail } from '@dormer/domain';
import { useConfirm } from '../../components/common/Confirm';
import { Loaded } from '../../components/common/States';
import { JobForm, type JobValues } from '../../components/jobs/JobForm';
import { useMembership } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useGo, type ScreenProps } from '../../navigation/screen';

export function NewJobScreen({ navigation, route }: ScreenProps<'NewJob'>) {
  const { timeZone } = useMembership().company;
  const perform = usePerform();
  const { clientId = '', photographerId = null, day } = route.params ?? {};
  const startAt = day && plainDay.safeParse(day).success ? instantAt(day, '09:00', timeZone) : '';
  return (
    <JobForm
      initial={{
        clientId,
        photographerId,
        startAt,
        address: '',
        accessNotes: '',
        sqft: null,
        serviceIds: [],
      }}
      onSave={async (values) =>
        navigation.replace('Job', { id: (await perform('createJob', values)).id })
      }
    />
  );
}

export function JobFormScreen({ route }: ScreenProps<'JobForm'>) {
  return (
    <Loaded from={useRead('getJob', { id: route.params.id })}>
      {(job) => <JobChanges job={job} />}
    </Loaded>
  );
}

const SAME_PLACE = {
  title: 'Is it still the same property?',
  message: 'Its pin, which drive times are worked out from, was set for the old address.',
  action: 'Keep the pin',
  dismiss: 'Remove the pin',
  harmless: true,
};

function JobChanges({ job }: { job: JobDetail }) {
  const go = useGo();
  const perform = usePerform();
  const { clientId, address, accessNotes, sqft, serviceIds, startAt, durationMin, photographerId } =
    job;
  const confirm = useConfirm();
  const initial = {
    clientId,
    address,
    accessNotes,
    sqft,
    serviceIds,
    startAt,
    durationMin,
    photographerId,
  };

  async function save(values: JobValues, changes: Partial<JobValues>) {
    const keepsPin = !!changes.address && job.lat !== null && (await confirm(SAME_PLACE));
    await perform('updateJob', {
      ...changes,
      // Or a new quote would replace the duration that the form shows.
      ...(('serviceIds' in changes || 'sqft' in changes) && { durationMin: values.durationMin }),
      ...(keepsPin && { lat: job.lat, lng: job.lng }),
      id: job.id,
      updatedAt: job.updatedAt,
    });
    go.goBack();
  }
  return <JobForm job={job} initial={initial} onSave={save} />;
}
