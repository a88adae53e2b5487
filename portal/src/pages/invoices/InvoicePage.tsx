import {
  amountOfLine,
  invoiceTitle,
  isUnpaid,
  showMoney,
  showQuantity,
  showTotals,
  type ClientInvoice,
} from '@dormer/domain';
import { mdiFileDownloadOutline, mdiFormatListBulleted, mdiHomeOutline } from '@mdi/js';
import { Link, useParams } from 'wouter';
import { Amounts } from '../../components/Amounts';
import { LinkButton } from '../../components/Button';
import { NotYours } from '../../components/NotYours';
import { Loaded } from '../../components/States';
import { Fact, Page, Section } from '../../components/Surfaces';
import { useRead } from '../../hooks/useRead';
import { useStorefront } from '../../hooks/useStorefront';
import { HowToPay } from './HowToPay';
import styles from './InvoicePage.module.css';
import { InvoicePill, InvoiceStanding } from './InvoiceStanding';

export function InvoicePage() {
  const { id } = useParams<{ id: string }>();
  const { currency } = useStorefront();
  return (
    <Loaded from={useRead('getOwnInvoice', { id }, isUnpaid)} missing={<NotYours what="invoice" />}>
      {(invoice) => (
        <Page title={invoiceTitle(invoice)} width="wide">
          <div className="columns">
            <div className="stack">
              <Section>
                <div className="inline wrap spread">
                  <p className={styles.amount}>{showMoney(invoice.total, currency)}</p>
                  <InvoicePill invoice={invoice} />
                </div>
                <div className="stack tight">
                  <InvoiceStanding invoice={invoice} />
                  <Fact icon={mdiHomeOutline}>
                    <Link href={`/jobs/${invoice.jobId}`}>{invoice.billedTo.address}</Link>
                  </Fact>
                </div>
              </Section>
              {isUnpaid(invoice) && <HowToPay invoice={invoice} />}
            </div>
            <Section title="Details" icon={mdiFormatListBulleted}>
              <Lines invoice={invoice} />
              <div className="inline">
                <LinkButton kind="outlined" icon={mdiFileDownloadOutline} href={invoice.pdfUrl}>
                  Download PDF
                </LinkButton>
              </div>
            </Section>
          </div>
        </Page>
      )}
    </Loaded>
  );
}

function Lines({ invoice }: { invoice: ClientInvoice }) {
  const { currency } = useStorefront();
  const lines = invoice.lines.map((line) => ({
    label: line.label,
    note: showQuantity(line, currency),
    value: showMoney(amountOfLine(line), currency),
  }));
  return (
    <>
      <Amounts rows={lines} />
      <hr />
      <Amounts rows={showTotals(invoice, currency)} />
    </>
  );
}
