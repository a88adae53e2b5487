import { showDuration, showMoney, showSqft, type PortalJob } from '@dormer/domain';
import {
  mdiAccountOutline,
  mdiCalendarOutline,
  mdiClockOutline,
  mdiFloorPlan,
  mdiMapMarkerOutline,
} from '@mdi/js';
import { Fact } from './Surfaces';
import { useStorefront } from '../hooks/useStorefront';
import { whenText } from '../utils/dates';
import styles from './OrderSummary.module.css';

interface Props {
  order: Pick<PortalJob, 'lines' | 'quoteTotal' | 'durationMin'> &
    Partial<Pick<PortalJob, 'address' | 'sqft' | 'startAt' | 'photographerName'>>;
}

/** Where, when and what it costs, as far as that is known. */
export function OrderSummary({ order }: Props) {
  const { address, sqft, startAt, photographerName, durationMin, lines, quoteTotal } = order;
  const { currency, timeZone, taxPercent } = useStorefront();
  return (
    <div className={`stack ${styles.summary}`}>
      {address && <Fact icon={mdiMapMarkerOutline}>{address}</Fact>}
      {startAt && <Fact icon={mdiCalendarOutline}>{whenText(startAt, timeZone)}</Fact>}
      <Fact icon={mdiClockOutline}>About {showDuration(durationMin)} on site</Fact>
      {sqft && <Fact icon={mdiFloorPlan}>{showSqft(sqft)}</Fact>}
      {photographerName && <Fact icon={mdiAccountOutline}>With {photographerName}</Fact>}
      <dl>
        {lines.map(({ name, price }, index) => (
          <div key={index}>
            <dt>{name}</dt>
            <dd>{showMoney(price, currency)}</dd>
          </div>
        ))}
        <div>
          <dt>{taxPercent > 0 ? 'Total before tax' : 'Total'}</dt>
          <dd aria-live="polite">{showMoney(quoteTotal, currency)}</dd>
        </div>
      </dl>
    </div>
  );
}
