import type { Service } from '@dormer/domain';
import { CreateButton } from '../../components/common/Button';
import { Columns, Page } from '../../components/common/Page';
import { EmptyState, Loaded } from '../../components/common/States';
import { ServiceCard } from '../../components/settings/ServiceCard';
import { usePermissions } from '../../hooks/useMembership';
import { usePriceList } from '../../hooks/usePriceList';
import type { ScreenProps } from '../../navigation/screen';

export function PriceListScreen({ navigation }: ScreenProps<'PriceList'>) {
  const add = {
    label: 'New service',
    disabled: !usePermissions().can('createService'),
    onPress: () => navigation.navigate('ServiceForm'),
  };
  return (
    <>
      <Loaded from={usePriceList()}>
        {(services) =>
          services.length > 0 ? (
            <Services services={services} />
          ) : (
            <Page>
              <EmptyState
                icon="tag-outline"
                title="No services yet"
                message="Add what you sell, such as photos, drone or a floor plan."
                action={{ ...add, label: 'Add a service' }}
              />
            </Page>
          )
        }
      </Loaded>
      <CreateButton {...add} />
    </>
  );
}

function Services({ services }: { services: Service[] }) {
  const cardsOf = (addOn: boolean) =>
    services
      .filter((service) => service.addOn === addOn)
      .map((service) => <ServiceCard key={service.id} service={service} />);
  const [main, addOns] = [cardsOf(false), cardsOf(true)];
  if (main.length === 0 || addOns.length === 0) return <Page>{[...main, ...addOns]}</Page>;
  return (
    <Page width="wide">
      <Columns main={main} side={addOns} />
    </Page>
  );
}
