import { plural, runsShoot, showBytes, showWhen, type SourceFile } from '@dormer/domain';
import { Button, IconButton } from '../../components/common/Button';
import { useConfirm } from '../../components/common/Confirm';
import { PagedList } from '../../components/common/PagedList';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { EmptyState } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { usePages, useRead } from '../../hooks/useRead';
import type { ScreenProps } from '../../navigation/screen';
import { saveFile } from '../../services/files/saveFile';

export function SourcesScreen({ route, navigation }: ScreenProps<'Sources'>) {
  const { id } = route.params;
  const { member, company } = useMembership();
  const { can } = usePermissions();
  const perform = usePerform();
  const confirm = useConfirm();
  const job = useRead('getJob', { id }).data;
  const all = useRead('getSourceSummary', { id }).data;

  async function remove({ id, name }: SourceFile) {
    const question = {
      title: `Delete ${name}?`,
      message: 'This cannot be undone.',
      action: 'Delete',
    };
    if (await confirm(question)) await perform('removeSource', { id });
  }

  return (
    <PagedList
      from={usePages('listSources', { id })}
      header={
        job && (
          <Section title={job.address}>
            {!!all?.count && (
              <Inline wrap spread>
                <Txt muted>{`${plural(all.count, 'file')} · ${showBytes(all.bytes)}`}</Txt>
                <Button
                  icon="download"
                  label="Download all"
                  onPress={() => saveFile(all.archiveUrl)}
                />
              </Inline>
            )}
          </Section>
        )
      }
      empty={
        <EmptyState
          icon="camera-burst"
          title="No source files"
          message="The photographer uploads them on the job."
          action={{ label: 'Open the job', onPress: () => navigation.popTo('Job', { id }) }}
        />
      }
      renderItem={(source) => (
        <Section>
          <Row
            icon="file-outline"
            title={source.name}
            subtitle={`${showBytes(source.bytes)} · ${showWhen(source.createdAt, company.timeZone)}`}
            control={
              <>
                <IconButton
                  icon="download"
                  label={`Download ${source.name}`}
                  onPress={() => saveFile(source.downloadUrl)}
                />
                {job && runsShoot(member, job) && (
                  <IconButton
                    icon="delete-outline"
                    label={`Delete ${source.name}`}
                    disabled={!can('removeSource')}
                    onPress={() => remove(source)}
                  />
                )}
              </>
            }
          />
        </Section>
      )}
    />
  );
}
