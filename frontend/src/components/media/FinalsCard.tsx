import type { JobDetail } from '@dormer/domain';
import { useGo } from '../../navigation/screen';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { FinalsGrid } from './FinalsGrid';
import { Publishing } from './Publishing';

export function FinalsCard({ job }: { job: JobDetail }) {
  const go = useGo();
  return (
    <Section
      title="Finals"
      icon="image-multiple-outline"
      action={{ label: 'Open gallery', onPress: () => go.navigate('Gallery', { id: job.id }) }}
    >
      <FinalsGrid files={job.files} />
      {job.files.length > 0 ? (
        <Publishing job={job} />
      ) : (
        <Txt kind="small" muted>
          Finished photos, videos and floor plans appear here as they are uploaded.
        </Txt>
      )}
    </Section>
  );
}
