import { showMoney, withContact, type Output } from '@dormer/domain';
import { mdiCheck, mdiCreditCardOutline, mdiOpenInNew } from '@mdi/js';
import { Button, LinkButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Notice, Section } from '../../components/Surfaces';
import { useLayer } from '../../hooks/useLayer';
import { useStorefront } from '../../hooks/useStorefront';
import { perform } from '../../services/api';
import styles from './InvoicePage.module.css';

export function HowToPay({ invoice }: { invoice: Output<'getOwnInvoice'> }) {
  const company = useStorefront();
  const { name, currency } = company;
  const asking = useLayer('paid');
  const { id, number, paymentUrl, paymentInstructions, paymentReportedAt } = invoice;
  const total = showMoney(invoice.total, currency);

  return (
    <Section title="How to pay" icon={mdiCreditCardOutline}>
      {paymentReportedAt && (
        <Notice tone="success">
          Thank you. {name} will mark this invoice paid once your payment arrives.
        </Notice>
      )}
      {paymentInstructions && <p className={styles.instructions}>{paymentInstructions}</p>}
      {!paymentInstructions && !paymentUrl && (
        <p>{withContact('This invoice has no payment details yet.', company)}</p>
      )}
      <p className="small muted">Please give {number} as the reference.</p>
      <div className="inline wrap fill">
        {paymentUrl && (
          <LinkButton
            kind={paymentReportedAt ? 'outlined' : 'filled'}
            icon={mdiOpenInNew}
            href={paymentUrl}
            target="_blank"
            rel="noreferrer"
          >
            Pay {total}
          </LinkButton>
        )}
        {!paymentReportedAt && (
          <Button kind="outlined" icon={mdiCheck} onClick={() => asking.open(true)}>
            I’ve paid
          </Button>
        )}
      </div>
      {asking.value && (
        <Sheet title="Already paid?" onClose={asking.close}>
          <p>
            This tells {name} to look out for your {total}. It does not make a payment.
          </p>
          <Button onClick={() => perform('reportPayment', { id }).then(asking.close)}>
            Yes, I’ve paid
          </Button>
        </Sheet>
      )}
    </Section>
  );
}
