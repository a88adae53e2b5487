import { useGo } from '../../navigation/screen';
import { Row } from '../common/Row';
import { usePlan } from './usePlan';

export function PlanRow() {
  const go = useGo();
  const { label } = usePlan();
  return (
    <Row
      icon="star-circle-outline"
      title="Plan"
      subtitle={label}
      onPress={() => go.navigate('Plan')}
    />
  );
}
