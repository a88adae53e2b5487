import type { InboxItem } from '@dormer/domain';
import { Button } from '../../components/common/Button';
import { PagedList } from '../../components/common/PagedList';
import { Inline } from '../../components/common/Stack';
import { EmptyState } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { InboxCard } from '../../components/inbox/InboxCard';
import { useOpenPath } from '../../components/inbox/useOpenPath';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { usePages, useRead } from '../../hooks/useRead';

export function InboxScreen() {
  const { can } = usePermissions();
  const perform = usePerform();
  const openPath = useOpenPath();
  const inbox = usePages('listNotifications', {});
  const unread = useRead('countUnreadNotifications', {}).data?.count ?? 0;

  function open({ id, path, readAt }: InboxItem) {
    openPath(path);
    // With no connection it just stays unread.
    if (!readAt) perform('markNotificationRead', { id }).catch(() => undefined);
  }

  const header = (
    <Inline spread>
      <Txt muted>{unread} unread</Txt>
      <Button
        kind="text"
        icon="check-all"
        label="Mark all as read"
        disabled={!can('markInboxRead')}
        onPress={() => perform('markInboxRead', {})}
      />
    </Inline>
  );
  return (
    <PagedList
      from={inbox}
      header={unread > 0 ? header : undefined}
      renderItem={(item) => <InboxCard item={item} onPress={() => open(item)} />}
      empty={
        <EmptyState
          icon="bell-outline"
          title="Nothing here yet"
          message="Your briefings, bookings and assignments will arrive here."
        />
      }
    />
  );
}
