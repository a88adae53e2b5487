import { day as plainDay, instantAt, type JobDetail } from '@dormer/domain';
import { useState } from 'react';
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

/** Sends only what was changed here, so that it cannot undo what someone else changed meanwhile. */
function JobChanges({ job }: { job: JobDetail }) {
  const go = useGo();
  const perform = usePerform();
  const { clientId, address, accessNotes, sqft, serviceIds, startAt, durationMin, photographerId } =
    job;
  const [initial] = useState<JobValues>({
    clientId,
    address,
    accessNotes,
    sqft,
    serviceIds,
    startAt,
    durationMin,
    photographerId,
  });

  async function save(values: JobValues) {
    const changed = Object.entries(values).filter(
      ([name, value]) => String(value) !== String(initial[name as keyof JobValues]),
    );
    // The duration always goes, or new services would replace the one that the form shows.
    await perform('updateJob', {
      ...Object.fromEntries(changed),
      durationMin: values.durationMin,
      id: job.id,
      updatedAt: job.updatedAt,
    });
    go.goBack();
  }
  return <JobForm job={job} initial={initial} onSave={save} />;
}
