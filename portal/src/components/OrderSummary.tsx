import {
  orderRows,
  showDuration,
  showSqft,
  type BookingDraft,
  type PortalJob,
} from '@dormer/domain';
import {
  mdiAccountOutline,
  mdiCalendarOutline,
  mdiClockOutline,
  mdiFloorPlan,
  mdiKeyOutline,
  mdiMapMarkerOutline,
} from '@mdi/js';
import { Fact } from './Surfaces';
import { useStorefront } from '../hooks/useStorefront';
import { startText } from '../utils/dates';
import { Amounts } from './Amounts';

interface Props {
  order: Pick<PortalJob, 'lines' | 'quoteTotal' | 'durationMin'> &
    Partial<Pick<PortalJob, 'photographerName' | 'source' | 'stage'> & BookingDraft>;
}

/** Where, when and what it costs, as far as that is known. */
export function OrderSummary({ order }: Props) {
  const { address, sqft, startAt, accessNotes, photographerName, durationMin, source } = order;
  const company = useStorefront();
  return (
    <>
      <div className="stack snug">
        {address && <Fact icon={mdiMapMarkerOutline}>{address}</Fact>}
        {startAt && (
          <Fact icon={mdiCalendarOutline}>
            {startText({ ...order, startAt }, company.timeZone)}
          </Fact>
        )}
        {source !== 'import' && (
          <Fact icon={mdiClockOutline}>About {showDuration(durationMin)} on site</Fact>
        )}
        {sqft && <Fact icon={mdiFloorPlan}>{showSqft(sqft)}</Fact>}
        {photographerName && <Fact icon={mdiAccountOutline}>With {photographerName}</Fact>}
        {accessNotes && <Fact icon={mdiKeyOutline}>{accessNotes}</Fact>}
      </div>
      <hr />
      <Amounts rows={orderRows(order, company)} />
    </>
  );
}
