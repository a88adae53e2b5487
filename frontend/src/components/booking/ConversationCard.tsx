import { showWhen, type JobDetail } from '@dormer/domain';
import { useState } from 'react';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Stack } from '../common/Stack';
import { Loaded } from '../common/States';
import { Txt } from '../common/Txt';

export function ConversationCard({ job }: { job: JobDetail }) {
  const { may } = usePermissions();
  const [isOpen, setOpen] = useState(false);
  if (job.source !== 'assistant' || !may('getConversation')) return null;
  return (
    <Section title="Booked by chat" icon="chat-processing-outline" rows>
      <Row title="Read the conversation" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Booking conversation" onClose={() => setOpen(false)}>
          <Transcript job={job} />
        </Sheet>
      )}
    </Section>
  );
}

function Transcript({ job }: { job: JobDetail }) {
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  return (
    <Loaded from={useRead('getConversation', { id: job.id })}>
      {({ turns }) =>
        turns.map(({ from, text, at }, index) => (
          <Stack key={index} gap="xs" style={[styles.bubble, styles[from]]}>
            <Txt kind="caption" muted>
              {from === 'client' ? job.clientName : 'Assistant'} · {showWhen(at, timeZone)}
            </Txt>
            <Txt selectable>{text}</Txt>
          </Stack>
        ))
      }
    </Loaded>
  );
}

const useStyles = themedStyles((palette) => ({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  client: { alignSelf: 'flex-start', backgroundColor: palette.well },
  assistant: { alignSelf: 'flex-end', backgroundColor: palette.tones.info.tint },
}));
