import { serviceDraft, type Service } from '@dormer/domain';
import { IconButton } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { Inline, Stack } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { FieldNote } from '../../components/form/field';
import { FormPage } from '../../components/form/FormFrames';
import { MoneyField, NumberField } from '../../components/form/NumberField';
import { SwitchField } from '../../components/form/SwitchField';
import { TextField } from '../../components/form/TextField';
import { useDraft } from '../../hooks/useDraft';
import { usePerform } from '../../hooks/usePerform';
import { usePriceList } from '../../hooks/usePriceList';
import { useGo, type ScreenProps } from '../../navigation/screen';

const TIER_STEP_SQFT = 2000;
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
      {(services) => <ServiceForm service={services.find(({ id }) => id === route.params?.id)} />}
    </Loaded>
  );
}

function ServiceForm({ service }: { service?: Service }) {
  const go = useGo();
  const perform = usePerform();
  const draft = useDraft(serviceDraft, service ?? NEW_SERVICE, async (values) => {
    await (service
      ? perform('updateService', { ...values, id: service.id })
      : perform('createService', values));
    go.goBack();
  });
  const { field, set, values } = draft;
  const { tiers = [] } = values;

  function addTier() {
    const { minSqft, price, durationMin } = tiers.at(-1) ?? { ...values, minSqft: 0 };
    set('tiers', [...tiers, { minSqft: minSqft + TIER_STEP_SQFT, price, durationMin }]);
  }

  return (
    <FormPage
      draft={draft}
      call="updateService"
      submitLabel={service ? 'Save service' : 'Add service'}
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
      <Section
        title="Prices by size"
        icon="floor-plan"
        action={{ label: 'Add tier', icon: 'plus', onPress: addTier }}
      >
        <Txt kind="small" muted>
          From a tier’s size up, its price and time replace the ones above.
        </Txt>
        {tiers.map((_, index) => (
          <Stack key={index} gap="sm" role="group" aria-label={`Tier ${index + 1}`}>
            <Inline>
              <Stack fill>
                <NumberField label="From size" unit="sq ft" {...field(`tiers.${index}.minSqft`)} />
              </Stack>
              <IconButton
                icon="delete-outline"
                label={`Remove tier ${index + 1}`}
                onPress={() =>
                  set(
                    'tiers',
                    tiers.filter((_tier, other) => other !== index),
                  )
                }
              />
            </Inline>
            <Inline top>
              <Stack fill>
                <MoneyField label="Price" {...field(`tiers.${index}.price`)} />
              </Stack>
              <Stack fill>
                <NumberField label="Time" unit="min" {...field(`tiers.${index}.durationMin`)} />
              </Stack>
            </Inline>
          </Stack>
        ))}
        <FieldNote error={field('tiers').error} />
      </Section>
    </FormPage>
  );
}
