import type { TeamMessage } from '@dormer/domain';
import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { usePermissions } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { deviceTimeZone } from '../../utils/device';
import { space } from '../../styles/theme';
import { AboveKeyboard } from '../common/AboveKeyboard';
import { Button } from '../common/Button';
import { centred, Page } from '../common/Page';
import { Stack } from '../common/Stack';
import { EmptyState, Loaded } from '../common/States';
import { SentBubble, UnsentBubble } from './Bubbles';
import { Composer } from './Composer';
import { useHistory } from './useHistory';
import { useReadMark } from './useReadMark';
import { useUnsent } from './useUnsent';

// A new message scrolls the list only for someone who is already at its end.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: space.huge };

/** One thread, with its composer. It holds that thread's history, so it is keyed by the thread. */
export function Conversation({ threadId, unread }: { threadId: string; unread?: number }) {
  const { can } = usePermissions();
  const today = useToday(deviceTimeZone());
  const list = useRef<FlatList<TeamMessage>>(null);
  const history = useHistory(threadId);
  const messages = history.data;
  const { unsent, send } = useUnsent(threadId, messages);
  useReadMark(threadId, unread, messages?.[0]?.number);

  return (
    <AboveKeyboard>
      {!messages?.length && unsent.length === 0 ? (
        <Page>
          <Loaded from={history}>
            {() => (
              <EmptyState
                icon="message-text-outline"
                title="No messages yet"
                message="The whole team can read what you write here. Clients cannot."
              />
            )}
          </Loaded>
        </Page>
      ) : (
        // Upside down, so that it opens at the newest and earlier pages move nothing.
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          role="region"
          aria-label="Messages, newest first"
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item, index }) => (
            <SentBubble message={item} previous={messages?.[index + 1]} today={today} />
          )}
          ListHeaderComponent={
            <Stack gap="none">
              {unsent.map((each) => (
                <UnsentBubble
                  key={each.draftId}
                  message={each}
                  onRetry={() => send(each.body, each.draftId)}
                />
              ))}
            </Stack>
          }
          ListFooterComponent={
            history.hasMore ? (
              <Button
                kind="text"
                label="Show earlier messages"
                busy={history.isPaging}
                onPress={history.loadMore}
              />
            ) : null
          }
          onEndReached={can('listMessages') ? history.loadMore : undefined}
          maintainVisibleContentPosition={KEEP_PLACE}
          initialNumToRender={20}
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
      <Composer
        threadId={threadId}
        onSend={(body) => {
          send(body);
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      />
    </AboveKeyboard>
  );
}

const styles = StyleSheet.create({
  list: { ...centred('medium'), paddingHorizontal: space.md, paddingVertical: space.sm },
});
