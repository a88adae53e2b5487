import { MAX_CHAT_CHARACTERS } from '@dormer/domain';
import { mdiChatProcessingOutline, mdiSend } from '@mdi/js';
import { useEffect, useRef } from 'react';
import { Button } from '../../components/Button';
import { Notice, Section } from '../../components/Surfaces';
import { useStorefront } from '../../hooks/useStorefront';
import styles from './ChatPanel.module.css';
import { OrderSummary } from '../../components/OrderSummary';
import { SlotButtons } from '../../components/slots/SlotButtons';
import type { Booking } from './useBooking';
import { useChat } from './useChat';

const SPEAKERS = { client: 'You', assistant: 'Assistant' };

export default function ChatPanel({ booking }: { booking: Booking }) {
  const { services } = useStorefront();
  const { chat, order, values, draft, set } = booking;
  const { turns, typed, setTyped, isWaiting, problem, send } = useChat(booking);
  const log = useRef<HTMLDivElement>(null);
  useEffect(() => void log.current?.scrollTo(0, log.current.scrollHeight), [turns.length]);
  useEffect(() => {
    if (!isWaiting) return;
    // When the reply comes, the slots and proposal under it may push it off a phone's screen.
    const messages = log.current;
    return () => void messages?.scrollIntoView({ block: 'nearest' });
  }, [isWaiting]);

  return (
    <Section title="Book by chat" icon={mdiChatProcessingOutline}>
      <div ref={log} role="log" aria-label="Messages" tabIndex={0} className={styles.log}>
        {turns.length === 0 && (
          <p className="small muted">
            Our AI assistant can fill in the form for you. Try “{services[0]?.name} for 12 Oak St,
            2,400 sq ft, Thursday morning”.
          </p>
        )}
        {turns.map(({ from, text }, index) => (
          <article key={index} aria-label={SPEAKERS[from]} data-from={from}>
            {text}
          </article>
        ))}
        {isWaiting && <p className="small muted">Checking the calendar…</p>}
      </div>
      <SlotButtons
        slots={chat.slots}
        value={values.startAt}
        onChange={(startAt) => set({ startAt })}
      />
      {order && chat.turns.length > 0 && (
        <form aria-label="Proposal" className={`stack ${styles.proposal}`} onSubmit={draft.submit}>
          <OrderSummary order={order} />
          <Button type="submit">Review and confirm</Button>
        </form>
      )}
      {problem && (
        <Notice tone="warning">
          {problem} You can carry on with the form, which has everything so far.
        </Notice>
      )}
      <form className={`inline ${styles.composer}`} onSubmit={send}>
        <input
          aria-label="Message"
          placeholder={turns.length === 0 ? 'Tell us what you need' : 'Reply, or change something'}
          enterKeyHint="send"
          autoComplete="off"
          maxLength={MAX_CHAT_CHARACTERS}
          value={typed}
          onChange={(event) => setTyped(event.target.value)}
        />
        <Button type="submit" icon={mdiSend} aria-label="Send" busy={isWaiting} />
      </form>
    </Section>
  );
}
