import { usePermissions } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Page } from '../common/Page';
import { Section } from '../common/Section';
import { EmptyState } from '../common/States';
import { SetupChecklist } from './SetupChecklist';

/** The pipeline before there is any job. */
export function FirstSteps() {
  const go = useGo();
  const { may, can } = usePermissions();
  if (!may('createJob')) {
    return (
      <EmptyState
        icon="home-city-outline"
        title="No jobs yet"
        message="Shoots appear here as soon as they are booked."
      />
    );
  }
  return (
    <Page>
      <SetupChecklist />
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
    </Page>
  );
}
