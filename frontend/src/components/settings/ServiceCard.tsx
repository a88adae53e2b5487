import { plural, showDuration, type Service } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import { Fact } from '../common/Fact';
import { ListCard } from '../common/ListCard';
import { Pill } from '../common/Pill';
import { Txt } from '../common/Txt';

function ServicePill({ active, addOn }: Service) {
  if (!active) return <Pill label="Not offered" tone="neutral" />;
  return addOn ? <Pill label="Add-on" tone="accent" /> : <Pill label="Main service" tone="info" />;
}

export function ServiceCard({ service }: { service: Service }) {
  const go = useGo();
  const money = useMoney();
  const { id, name, description, price, durationMin, tiers } = service;
  return (
    <ListCard
      title={name}
      subtitle={description}
      onPress={() => go.navigate('ServiceForm', { id })}
      footer={
        <>
          <ServicePill {...service} />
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
  );
}
