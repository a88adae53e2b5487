import { GENERAL_THREAD } from '@dormer/domain';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { OpenThread } from '../../components/messages/OpenThread';
import { ThreadCard } from '../../components/messages/ThreadCard';
import { usePages } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

export function ThreadsScreen({ navigation, route }: ScreenProps<'Threads'>) {
  const { isDesk } = useWidth();
  const threads = usePages('listThreads', {});
  const openId = route.params?.open ?? GENERAL_THREAD;
  const open = (threadId: string) =>
    isDesk ? navigation.setParams({ open: threadId }) : navigation.navigate('Thread', { threadId });

  return (
    <ListBeside
      list={
        <PagedList
          from={threads}
          // The general thread is always there.
          empty={<></>}
          renderItem={(thread) => (
            <ThreadCard
              thread={thread}
              isOpen={isDesk && thread.id === openId}
              onPress={() => open(thread.id)}
            />
          )}
        />
      }
      detail={<OpenThread threadId={openId} />}
    />
  );
}
