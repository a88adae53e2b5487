import { usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Columns, Page } from '../common/Page';
import { Section } from '../common/Section';
import { EmptyState } from '../common/States';
import { SetupChecklist } from './SetupChecklist';

/** The pipeline before there is any job. */
export function FirstSteps({ onHistory }: { onHistory(): void }) {
  const go = useGo();
  const { isDesk } = useWidth();
  const { may, can } = usePermissions();
  const past = useRead('listJobs', { history: true, stage: 'delivered', limit: 1 }).data?.items;
  if (!may('createJob')) {
    return (
      <EmptyState
        icon="home-city-outline"
        title="No jobs yet"
        message="Shoots appear here as soon as they are booked."
      />
    );
  }
  const welcome = (
    <>
      {!!past?.length && (
        <Notice tone="info" icon="history" action={{ label: 'Show them', onPress: onHistory }}>
          Your past orders are imported, and stay off the pipeline.
        </Notice>
      )}
      <Section>
        <EmptyState
          icon="home-city-outline"
          title="Create your first job or import"
          message="Book a shoot, or bring in your clients and orders from a spreadsheet."
          action={{
            label: 'Create a job',
            icon: 'plus',
            disabled: !can('createJob'),
            onPress: () => go.navigate('NewJob'),
          }}
        >
          <Button
            kind="outlined"
            icon="file-import-outline"
            label="Import a spreadsheet"
            onPress={() => go.navigate('Import')}
          />
        </EmptyState>
      </Section>
    </>
  );
  return (
    <Page width="wide">
      {isDesk ? <Columns main={welcome} side={<SetupChecklist />} /> : welcome}
    </Page>
  );
}
