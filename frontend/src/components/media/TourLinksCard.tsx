import { MAX_TOUR_LINKS, tourLink, type TourLink } from '@dormer/domain';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useDraft } from '../../hooks/useDraft';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { IconButton } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { FormSheet } from '../form/FormFrames';
import { TextField } from '../form/TextField';

export function TourLinksCard({ jobId, links }: { jobId: string; links: TourLink[] }) {
  const { may, can } = usePermissions();
  const perform = usePerform();
  const confirm = useConfirm();
  const [isAdding, setAdding] = useState(false);
  const [edits, disabled] = [may('arrangeGallery'), !can('arrangeGallery')];
  if (!edits && links.length === 0) return null;

  const save = (tourLinks: TourLink[]) => perform('arrangeGallery', { id: jobId, tourLinks });

  async function remove(link: TourLink) {
    const question = {
      title: `Remove ${link.label}?`,
      message: 'The client’s gallery will no longer link to it.',
      action: 'Remove',
    };
    if (await confirm(question)) await save(links.filter((each) => each !== link));
  }

  return (
    <Section
      rows
      title="3D tour"
      icon="rotate-3d-variant"
      action={
        edits &&
        links.length < MAX_TOUR_LINKS && {
          label: 'Add link',
          disabled,
          onPress: () => setAdding(true),
        }
      }
    >
      {links.length === 0 && (
        <Txt kind="small" muted>
          Link a tour, and the client finds it in the gallery.
        </Txt>
      )}
      {links.map((link, index) => (
        <Row
          key={index}
          title={link.label}
          subtitle={new URL(link.url).host}
          onPress={() => Linking.openURL(link.url)}
          control={
            edits && (
              <IconButton
                icon="close"
                label={`Remove ${link.label}`}
                disabled={disabled}
                onPress={() => remove(link)}
              />
            )
          }
        />
      ))}
      {isAdding && (
        <TourLinkSheet onSave={(link) => save([...links, link])} onClose={() => setAdding(false)} />
      )}
    </Section>
  );
}

function TourLinkSheet(props: { onSave(link: TourLink): Promise<unknown>; onClose(): void }) {
  const { onSave, onClose } = props;
  const draft = useDraft(tourLink, { label: '3D tour', url: '' }, (link) =>
    onSave(link).then(onClose),
  );
  return (
    <FormSheet
      title="Link a tour"
      draft={draft}
      call="arrangeGallery"
      submitLabel="Save link"
      onClose={onClose}
    >
      <TextField label="Name" {...draft.field('label')} />
      <TextField
        label="Web address"
        kind="url"
        autoFocus
        onSubmit={draft.submit}
        {...draft.field('url')}
      />
    </FormSheet>
  );
}
