import { dayOf, showDayNear, showTime, type TeamMessage } from '@dormer/domain';
import { memo, type ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useAppDispatch } from '../../store/hooks';
import { messageSettled, type UnsentMessage } from '../../store/unsentMessages.slice';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { deviceTimeZone } from '../../utils/device';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { WithLinks } from '../common/WithLinks';

const DELETE_MESSAGE = {
  title: 'Delete this message?',
  message: 'It has not been sent.',
  action: 'Delete',
  dismiss: 'Keep it',
};

function Bubble({ body, isOwn, children }: { body: string; isOwn: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={[styles.bubble, isOwn && styles.own]}>
      <Inline>{children}</Inline>
      <WithLinks>{body}</WithLinks>
    </Stack>
  );
}

interface SentProps {
  message: TeamMessage;
  previous?: TeamMessage;
  today: string;
}

export const SentBubble = memo(function SentBubble({ message, previous, today }: SentProps) {
  const styles = useStyles();
  const { member } = useMembership();
  const zone = deviceTimeZone();
  const day = dayOf(message.sentAt, zone);
  const isOwn = message.memberId === member.id;
  return (
    <Stack gap="none" role="article">
      {(!previous || dayOf(previous.sentAt, zone) !== day) && (
        <Txt kind="caption" bold muted style={styles.day}>
          {showDayNear(day, today)}
        </Txt>
      )}
      <Bubble body={message.body} isOwn={isOwn}>
        <Txt kind="caption" bold tone="info" numberOfLines={1}>
          {isOwn ? 'You' : message.memberName}
        </Txt>
        <Txt kind="caption" muted style={styles.time}>
          {showTime(message.sentAt, zone)}
        </Txt>
      </Bubble>
    </Stack>
  );
});

export function UnsentBubble({ message, onRetry }: { message: UnsentMessage; onRetry(): void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const remove = async () =>
    (await confirm(DELETE_MESSAGE)) && dispatch(messageSettled(message.draftId));
  return (
    <Stack gap="none" role="article">
      <Bubble body={message.body} isOwn>
        {message.hasFailed ? (
          <Txt kind="caption" bold tone="danger" role="alert">
            Not sent
          </Txt>
        ) : (
          <Txt kind="caption" muted>
            Sending…
          </Txt>
        )}
      </Bubble>
      {message.hasFailed && (
        <Inline gap="none" style={styles.choices}>
          <Button kind="text" label="Delete" description="Delete message" onPress={remove} />
          <Button kind="text" label="Retry" description="Retry message" onPress={onRetry} />
        </Inline>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-start',
    marginVertical: space.xs,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  own: { alignSelf: 'flex-end', backgroundColor: palette.tones.info.tint },
  day: { alignSelf: 'center', marginVertical: space.sm },
  time: { flexShrink: 0 },
  choices: { alignSelf: 'flex-end' },
}));
