import type { serviceDraft } from '@dormer/domain';
import type * as z from 'zod';
import type { Draft } from '../../hooks/useDraft';
import { IconButton } from '../common/Button';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FieldNote } from '../form/field';
import { FieldPair } from '../form/FieldPair';
import { MoneyField, NumberField } from '../form/NumberField';

const TIER_STEP_SQFT = 2000;

export function TiersSection({ draft }: { draft: Draft<z.input<typeof serviceDraft>> }) {
  const { field, set, values } = draft;
  const { tiers = [] } = values;

  function addTier() {
    const { minSqft, price, durationMin } = tiers.at(-1) ?? { ...values, minSqft: 0 };
    set('tiers', [...tiers, { minSqft: minSqft + TIER_STEP_SQFT, price, durationMin }]);
  }

  return (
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
          <FieldPair>
            <MoneyField label="Price" {...field(`tiers.${index}.price`)} />
            <NumberField label="Time" unit="min" {...field(`tiers.${index}.durationMin`)} />
          </FieldPair>
        </Stack>
      ))}
      <FieldNote error={field('tiers').error} />
    </Section>
  );
}
