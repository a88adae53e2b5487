import { GENERAL_THREAD, isTransient } from '@dormer/domain';
import { StyleSheet } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { FailedState } from '../common/States';
import { Txt } from '../common/Txt';
import { Conversation } from './Conversation';

/** A conversation under its title. */
export function OpenThread({ threadId }: { threadId: string }) {
  const styles = useStyles();
  const go = useGo();
  const { data: thread, error, refetch } = useRead('getThread', { threadId });
  if (error && !isTransient(error)) return <FailedState problem={error} onRetry={refetch} />;
  return (
    <Stack fill gap="none">
      <Inline spread style={styles.heading}>
        {thread && (
          <Txt kind="label" role="heading" aria-level={2} numberOfLines={2}>
            {thread.title}
          </Txt>
        )}
        {thread && threadId !== GENERAL_THREAD && (
          <Button
            kind="text"
            label="Open job"
            onPress={() => go.navigate('Job', { id: threadId })}
          />
        )}
      </Inline>
      <Conversation key={threadId} threadId={threadId} unread={thread?.unread} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    minHeight: 52,
    paddingLeft: space.md,
    paddingRight: space.sm,
    backgroundColor: palette.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
  },
}));
