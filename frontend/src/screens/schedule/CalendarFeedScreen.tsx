import { isOwner } from '@dormer/domain';
import { Button } from '../../components/common/Button';
import { useConfirm } from '../../components/common/Confirm';
import { Page } from '../../components/common/Page';
import { Row } from '../../components/common/Row';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { EmptyState, Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { useCopy } from '../../hooks/useCopy';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';

const REVOKE = {
  title: 'Revoke this link?',
  message: 'Calendars that use it will stop updating. You can make a new link afterwards.',
  action: 'Revoke',
};

export function CalendarFeedScreen() {
  const { member } = useMembership();
  const { can } = usePermissions();
  const perform = usePerform();
  const whose = isOwner(member) ? 'the company’s' : 'your';
  return (
    <Loaded from={useRead('getCalendarFeed', {})}>
      {({ url }) => (
        <Page>
          {url ? (
            <Feed url={url} />
          ) : (
            <EmptyState
              icon="calendar-sync-outline"
              title="Shoots in your own calendar"
              message={`A private link keeps ${whose} shoots in Google Calendar, Apple Calendar or Outlook.`}
              action={{
                label: 'Create link',
                disabled: !can('createCalendarFeed'),
                onPress: () => perform('createCalendarFeed', {}),
              }}
            />
          )}
        </Page>
      )}
    </Loaded>
  );
}

function Feed({ url }: { url: string }) {
  const { can } = usePermissions();
  const perform = usePerform();
  const confirm = useConfirm();
  const copy = useCopy();
  return (
    <>
      <Section title="Your private link" icon="link-variant">
        <Txt kind="small" selectable>
          {url}
        </Txt>
        <Txt kind="small" muted>
          Anyone who has it can see times, addresses and clients’ names, but never access notes or
          prices.
        </Txt>
        <Inline wrap>
          <Button icon="content-copy" label="Copy link" onPress={() => copy(url, 'Link')} />
          <Button
            kind="outlined"
            label="Revoke link"
            disabled={!can('revokeCalendarFeed')}
            onPress={async () => (await confirm(REVOKE)) && perform('revokeCalendarFeed', {})}
          />
        </Inline>
      </Section>
      <Section title="Where to paste it" icon="calendar-sync-outline" rows>
        <Row
          icon="google"
          title="Google Calendar"
          subtitle="On a computer: Other calendars, +, From URL"
        />
        <Row
          icon="apple"
          title="Apple Calendar"
          subtitle="Calendars, Add Calendar, Add Subscription Calendar"
        />
        <Row icon="microsoft-outlook" title="Outlook" subtitle="Add calendar, Subscribe from web" />
        <Txt kind="small" muted>
          A calendar can take up to a day to show a change.
        </Txt>
      </Section>
    </>
  );
}
