import { GENERAL_THREAD, teamTable } from '@dormer/domain';
import { ListBeside } from '../../components/common/Page';
import { PagedList } from '../../components/common/PagedList';
import { OpenThread } from '../../components/messages/OpenThread';
import { ThreadCard } from '../../components/messages/ThreadCard';
import { useParam } from '../../hooks/useParam';
import { usePages } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import type { ScreenProps } from '../../navigation/screen';

const threadName = teamTable.listMessages.input.shape.threadId;

export function ThreadsScreen({ navigation }: ScreenProps<'Threads'>) {
  const { isDesk } = useWidth();
  const threads = usePages('listThreads', {});
  const [openId = GENERAL_THREAD, setOpenId] = useParam('open', threadName);
  const open = (threadId: string) =>
    isDesk ? setOpenId(threadId) : navigation.navigate('Thread', { threadId });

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
