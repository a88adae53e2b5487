import { companySettings } from '@dormer/domain';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { FormPage } from '../../components/form/FormFrames';
import { CurrencyField, TimeZoneField } from '../../components/form/LocaleFields';
import { NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { LogoField } from '../../components/settings/LogoField';
import { useCompanyDraft } from '../../hooks/useCompanyDraft';
import { useCopy } from '../../hooks/useCopy';
import { useMembership } from '../../hooks/useMembership';

const schema = companySettings.pick({
  name: true,
  brandVoice: true,
  contactEmail: true,
  contactPhone: true,
  portalSlug: true,
  timeZone: true,
  currency: true,
  taxPercent: true,
  hidePrices: true,
});

export function CompanyScreen() {
  const { company } = useMembership();
  const copy = useCopy();
  const draft = useCompanyDraft(schema);
  const { field, values } = draft;

  const timeAndMoney = (
    <Section title="Time and money" icon="cash-clock">
      <TimeZoneField {...field('timeZone')} />
      <CurrencyField hint="It is fixed from your first invoice on." {...field('currency')} />
      <NumberField
        label="Tax"
        unit="%"
        decimals={3}
        hint="Added on invoices."
        {...field('taxPercent')}
      />
      <SwitchField label="Hide prices from the crew" {...field('hidePrices')} />
    </Section>
  );
  return (
    <FormPage draft={draft} call="updateCompany" submitLabel="Save" side={timeAndMoney}>
      <Section title="Brand" icon="palette-outline">
        <LogoField />
        <TextField label="Company name" kind="name" {...field('name')} />
        <TextField
          label="Brand voice"
          kind="long"
          hint="How you sound. The booking assistant and reel scripts follow it."
          {...field('brandVoice')}
        />
      </Section>
      <Section title="Client portal" icon="web">
        <TextField
          label="Portal address"
          kind="url"
          hint={company.portalUrl.slice(0, -company.portalSlug.length) + values.portalSlug}
          {...field('portalSlug')}
        />
        <Inline wrap>
          <Button
            kind="outlined"
            icon="content-copy"
            label="Copy link"
            onPress={() => copy(company.portalUrl, 'Link')}
          />
          <Button
            kind="text"
            icon="open-in-new"
            label="Open portal"
            onPress={() => Linking.openURL(company.portalUrl)}
          />
        </Inline>
        <TextField
          label="Contact e-mail"
          kind="email"
          hint="Clients’ replies to your e-mails go here."
          {...field('contactEmail')}
        />
        <TextField label="Contact phone" kind="phone" {...field('contactPhone')} />
      </Section>
    </FormPage>
  );
}
