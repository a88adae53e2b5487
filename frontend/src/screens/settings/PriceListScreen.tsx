import { plural, showDuration } from '@dormer/domain';
import { CreateButton } from '../../components/common/Button';
import { Fact } from '../../components/common/Fact';
import { ListCard } from '../../components/common/ListCard';
import { Page } from '../../components/common/Page';
import { Pill } from '../../components/common/Pill';
import { EmptyState, Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { usePriceList } from '../../hooks/usePriceList';
import type { ScreenProps } from '../../navigation/screen';

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>) {
  const money = useMoney();
  const add = {
    label: 'New service',
    disabled: !usePermissions().can('createService'),
    onPress: () => navigation.navigate('ServiceForm'),
  };
  return (
    <>
      <Loaded from={usePriceList()}>
        {(services) => (
          <Page>
            {services.length === 0 && (
              <EmptyState
                icon="tag-outline"
                title="No services yet"
                message="Add what you sell, such as photos, drone or a floor plan."
                action={{ ...add, label: 'Add a service' }}
              />
            )}
            {services.map(({ id, name, description, price, durationMin, tiers, addOn, active }) => (
              <ListCard
                key={id}
                title={name}
                subtitle={description}
                onPress={() => navigation.navigate('ServiceForm', { id })}
                footer={
                  <>
                    {active ? (
                      <Pill
                        label={addOn ? 'Add-on' : 'Main service'}
                        tone={addOn ? 'accent' : 'info'}
                      />
                    ) : (
                      <Pill label="Not offered" tone="neutral" />
                    )}
                    <Txt bold>{(tiers.length > 0 ? 'From ' : '') + money(price)}</Txt>
                  </>
                }
              >
                <Fact icon="clock-outline">
                  {durationMin ? `${showDuration(durationMin)} on site` : 'No time on site'}
                </Fact>
                {tiers.length > 0 && (
                  <Fact icon="floor-plan">{`${plural(tiers.length + 1, 'price')} by size`}</Fact>
                )}
              </ListCard>
            ))}
          </Page>
        )}
      </Loaded>
      <CreateButton {...add} />
    </>
  );
}
