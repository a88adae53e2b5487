import { showWhen, type JobDetail, type JobGallery } from '@dormer/domain';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform, useToast } from '../../hooks/usePerform';
import { saveFile } from '../../services/files/saveFile';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Fact } from '../common/Fact';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { useFinalActions } from './useFinalActions';

export function DeliveryCard({ job, gallery }: { job: JobDetail; gallery: JobGallery }) {
  const { timeZone } = useMembership().company;
  const { may, can } = usePermissions();
  const actions = useFinalActions(job.id);
  const perform = usePerform();
  const confirm = useConfirm();
  const toast = useToast();
  const published = job.files.filter((file) => file.published);

  async function mailAgain() {
    const question = {
      title: `E-mail ${job.clientName} again?`,
      message: `A link to the gallery goes to ${job.client.email}.`,
      action: 'Send',
      harmless: true,
    };
    if (!(await confirm(question))) return;
    await perform('mailGallery', { id: job.id });
    toast(`E-mailed ${job.clientName}`);
  }

  return (
    <Section title="Delivery" icon="send-outline">
      <Fact icon="email-outline">
        {gallery.mailedAt
          ? `E-mailed to ${job.clientName} on ${showWhen(gallery.mailedAt, timeZone)}`
          : `${job.clientName} gets one e-mail, when the first files are published.`}
      </Fact>
      {job.files.length > 0 && (
        <Inline wrap>
          <Button
            kind="outlined"
            label="Download all"
            onPress={() => saveFile(gallery.archiveUrl)}
          />
          {may('mailGallery') && published.length > 0 && (
            <>
              <Button
                kind="outlined"
                label="E-mail again"
                disabled={!can('mailGallery')}
                onPress={mailAgain}
              />
              <Button
                kind="outlined"
                label="Unpublish all"
                disabled={!can('unpublishFiles')}
                onPress={() => actions.unpublish(published)}
              />
            </>
          )}
        </Inline>
      )}
    </Section>
  );
}
