import {
  REVOKE_LINK_WARNING,
  SHARE_FORMS,
  type JobDetail,
  type ShareForm,
  type ShareLink,
} from '@dormer/domain';
import { Linking } from 'react-native';
import { useCopy } from '../../hooks/useCopy';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { Txt } from '../common/Txt';

export function ShareLinkCard({ job }: { job: JobDetail }) {
  const mayShare = usePermissions().may('listShareLinks');
  const links = useRead('listShareLinks', mayShare ? { id: job.id } : null);
  if (!mayShare) return null;

  return (
    <Section title="Share links" icon="link-variant">
      <Txt kind="small" muted>
        {job.files.some(({ published }) => published)
          ? 'Anyone with a link sees the published files, without signing in.'
          : 'A link shows nothing until a file is published.'}
      </Txt>
      <Loaded from={links}>
        {({ items }) =>
          SHARE_FORMS.map((form) => (
            <LinkOfForm
              key={form.label}
              jobId={job.id}
              form={form}
              link={items.find(({ branded }) => branded === form.branded)}
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

function LinkOfForm({ jobId, form, link }: { jobId: string; form: ShareForm; link?: ShareLink }) {
  const { can } = usePermissions();
  const perform = usePerform();
  const copy = useCopy();
  const confirm = useConfirm();
  const name = form.label.toLowerCase();
  const named = (verb: string) => ({ label: verb, description: `${verb} ${name}` });

  async function revoke(linkId: string) {
    if (
      await confirm({
        title: `Revoke the ${name}?`,
        message: REVOKE_LINK_WARNING,
        action: 'Revoke',
      })
    )
      await perform('revokeShareLink', { id: jobId, linkId });
  }

  return (
    <Stack gap="sm">
      <Stack gap="none">
        <Txt kind="label">{form.label}</Txt>
        <Txt kind="small" muted>
          {form.use}
        </Txt>
      </Stack>
      {link ? (
        <Inline wrap>
          <Button
            {...named('Copy')}
            kind="outlined"
            icon="content-copy"
            onPress={() => copy(link.url, form.label)}
          />
          <Button {...named('Open')} kind="text" onPress={() => Linking.openURL(link.url)} />
          <Button
            {...named('Revoke')}
            kind="text"
            disabled={!can('revokeShareLink')}
            onPress={() => revoke(link.id)}
          />
        </Inline>
      ) : (
        <Inline>
          <Button
            {...named('Create')}
            kind="outlined"
            icon="link-variant-plus"
            disabled={!can('createShareLink')}
            onPress={() => perform('createShareLink', { id: jobId, branded: form.branded })}
          />
        </Inline>
      )}
    </Stack>
  );
}
