import { companySettings, PAYMENT_TERM_DAYS } from '@dormer/domain';
import { Section } from '../../components/common/Section';
import { Txt } from '../../components/common/Txt';
import { FormPage } from '../../components/form/FormFrames';
import { SwitchField } from '../../components/form/SwitchField';
import { paymentDetails, PaymentFields } from '../../components/invoices/PaymentFields';
import { useCompanyDraft } from '../../hooks/useCompanyDraft';

const schema = paymentDetails.extend({ holdDownloads: companySettings.shape.holdDownloads });

export function PaymentsScreen() {
  const draft = useCompanyDraft(schema);

  return (
    <FormPage draft={draft} call="updateCompany" submitLabel="Save">
      <Section title="How clients pay" icon="credit-card-outline">
        <Txt kind="small" muted>
          Clients pay you directly. They see these details with every unpaid invoice.
        </Txt>
        <PaymentFields field={draft.field} />
      </Section>
      <Section title="Downloads" icon="download-lock-outline">
        <SwitchField
          label="Hold downloads until paid"
          hint="Clients see watermarked previews until you mark the invoice paid. Each job can differ."
          {...draft.field('holdDownloads')}
        />
      </Section>
      <Section title="Reminders" icon="email-fast-outline">
        <Txt kind="small" muted>
          An invoice is due in {PAYMENT_TERM_DAYS} days unless you choose a date. While it is
          unpaid, the client is reminded on the due day, then 3 and 7 days after it.
        </Txt>
      </Section>
    </FormPage>
  );
}
