import { serviceDraft, type Service } from '@dormer/domain';
import { Section } from '../../components/common/Section';
import { BrokenLink, Loaded } from '../../components/common/States';
import { FormPage } from '../../components/form/FormFrames';
import { MoneyField, NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { TiersSection } from '../../components/settings/TiersSection';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { usePriceList } from '../../hooks/usePriceList';
import { useGo, type ScreenProps } from '../../navigation/screen';

const NEW_SERVICE = {
  name: '',
  description: '',
  durationMin: 60,
  tiers: [],
  addOn: false,
  active: true,
};

export function ServiceFormScreen({ route }: ScreenProps<'ServiceForm'>) {
  return (
    <Loaded from={usePriceList()}>
      {(services) => {
        const service = services.find(({ id }) => id === route.params?.id);
        return route.params?.id && !service ? <BrokenLink /> : <ServiceForm service={service} />;
      }}
    </Loaded>
  );
}

function ServiceForm({ service }: { service?: Service }) {
  const go = useGo();
  const perform = usePerform();
  const draft = useDraft(serviceDraft, service ?? NEW_SERVICE, async (values, changes) => {
    await (service
      ? perform('updateService', { ...changes, id: service.id })
      : perform('createService', values));
    go.goBack();
  });
  const { field } = draft;
  return (
    <FormPage
      draft={draft}
      call={service ? 'updateService' : 'createService'}
      submitLabel={service ? 'Save service' : 'Add service'}
      side={<TiersSection draft={draft} />}
    >
      <Section title="Service" icon="tag-outline">
        <TextField label="Name" autoFocus={!service} {...field('name')} />
        <TextField
          label="Description"
          hint="Clients read this when they book."
          {...field('description')}
        />
        <MoneyField label="Price" {...field('price')} />
        <NumberField label="Time on site" unit="min" {...field('durationMin')} />
        <SwitchField
          label="Add-on"
          hint="Only offered beside a main service."
          {...field('addOn')}
        />
        {service && (
          <SwitchField
            label="Offered"
            hint="Turning this off leaves booked jobs as they are."
            {...field('active')}
          />
        )}
      </Section>
    </FormPage>
  );
}
