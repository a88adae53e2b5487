import {
  isAddressRefused,
  isUnpaid,
  reminderDue,
  showDay,
  showWhen,
  type InvoiceDetail,
} from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useToday';
import { Row } from '../common/Row';
import { Section } from '../common/Section';

function whatComesNext(invoice: InvoiceDetail, today: string) {
  if (!invoice.nextReminderOn) return 'No more reminders will go out';
  if (isAddressRefused(invoice)) return 'Reminders wait until the client’s address is corrected';
  return reminderDue(invoice, today)
    ? 'A reminder is waiting to go out, between 8 AM and 6 PM'
    : `Next reminder on ${showDay(invoice.nextReminderOn)}`;
}

export function ReminderLog({ invoice }: { invoice: InvoiceDetail }) {
  const { timeZone } = useMembership().company;
  const today = useToday();
  const { mailedAt, refusedEmail, reminders } = invoice;
  return (
    <Section title="Reminder log" icon="email-fast-outline" rows>
      {mailedAt ? (
        <Row
          icon="email-check-outline"
          title="Invoice e-mailed"
          subtitle={showWhen(mailedAt, timeZone)}
        />
      ) : (
        <Row
          icon="email-sync-outline"
          title={invoice.state === 'void' ? 'Invoice not e-mailed' : 'Invoice not e-mailed yet'}
          subtitle={refusedEmail && 'Correct the client’s address, then send it again.'}
        />
      )}
      {reminders.map(({ daysAfterDue, email, sentAt }, index) => (
        <Row
          key={daysAfterDue}
          icon="bell-check-outline"
          title={`Reminder ${index + 1}`}
          subtitle={`${showWhen(sentAt, timeZone)}\n${email}`}
        />
      ))}
      {isUnpaid(invoice) && <Row icon="clock-outline" title={whatComesNext(invoice, today)} />}
    </Section>
  );
}
