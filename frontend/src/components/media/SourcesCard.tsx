import { MAX_FILE_BYTES, plural, runsShoot, showBytes, type Job } from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { saveFile } from '../../services/files/saveFile';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { UploadZone } from '../uploads/UploadZone';

interface Props {
  job: Pick<Job, 'id' | 'photographerId'>;
  /** For a screen where dropped files are finals. */
  downloadOnly?: boolean;
}

export function SourcesCard({ job, downloadOnly }: Props) {
  const go = useGo();
  const uploads = runsShoot(useMembership().member, job) && !downloadOnly;
  const { data, error, refetch } = useRead('getSourceSummary', { id: job.id });
  const sources = !!data?.count && data;
  return (
    <Section
      title="Source files"
      icon="camera-burst"
      action={sources && { label: 'Download all', onPress: () => saveFile(sources.archiveUrl) }}
    >
      {sources && (
        <Row
          icon="folder-zip-outline"
          title={plural(sources.count, 'file')}
          subtitle={`${showBytes(sources.bytes)} · for the team only`}
          onPress={() => go.navigate('Sources', { id: job.id })}
        />
      )}
      {data && !sources && !uploads && (
        <Txt kind="small" muted>
          The photographer has not uploaded any yet.
        </Txt>
      )}
      {error && !data && (
        <Notice tone="neutral" action={{ label: 'Reload', onPress: refetch }}>
          The source files did not load.
        </Notice>
      )}
      {uploads && (
        <UploadZone
          target={{ call: 'addSource', jobId: job.id }}
          noun="source files"
          hint={`RAW, ZIP or anything the editor needs, up to ${showBytes(MAX_FILE_BYTES)} each.`}
        />
      )}
    </Section>
  );
}
