import { OpenThread } from '../../components/messages/OpenThread';
import type { ScreenProps } from '../../navigation/screen';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  return <OpenThread threadId={route.params.threadId} />;
}
