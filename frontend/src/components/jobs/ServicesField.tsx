import { quote, showDuration, type Job, type Service } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FieldNote } from '../form/field';
import { CheckField } from '../form/SwitchField';

interface Props {
  services: Service[];
  sqft?: number | null;
  booked?: Job;
  value: string[];
  onChange(serviceIds: string[]): void;
  error?: string;
}

export function ServicesField({ services, sqft, booked, value, onChange, error }: Props) {
  const go = useGo();
  const money = useMoney();
  const offered = services.filter(({ id, active }) => active || booked?.serviceIds.includes(id));
  if (offered.length === 0) {
    return (
      <Stack gap="sm">
        <Txt muted>
          A job is made of the services that you sell. Add your first one, then come back here.
        </Txt>
        <Inline>
          <Button
            kind="outlined"
            icon="plus"
            label="Add a service"
            onPress={() => go.navigate('ServiceForm')}
          />
        </Inline>
        <FieldNote error={error} />
      </Stack>
    );
  }

  return (
    <Stack gap="none">
      {offered.map((service) => {
        const {
          total,
          lines: [line],
        } = quote([service], sqft, booked);
        const hint = [
          service.addOn && 'Add-on',
          line?.durationMin && showDuration(line.durationMin),
        ];
        return (
          <CheckField
            key={service.id}
            label={service.name}
            hint={hint.filter(Boolean).join(' · ')}
            trailing={money(total)}
            value={value.includes(service.id)}
            onChange={(wanted) =>
              onChange(wanted ? [...value, service.id] : value.filter((id) => id !== service.id))
            }
          />
        );
      })}
      <FieldNote error={error} />
    </Stack>
  );
}
