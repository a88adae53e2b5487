import {
  dayOf,
  plural,
  showDay,
  showMoney,
  showTime,
  STAGE_LABELS,
  type AcceptedRow,
  type ImportPreview,
} from '@dormer/domain';
import { useMembership } from '../../hooks/useMembership';
import { useWidth } from '../../hooks/useWidth';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Fact } from '../common/Fact';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { STAGE_TONES } from '../jobs/StagePill';

// Elsewhere the columns come below the rows, and should not be a long scroll away.
const SHOWN_AWAY_FROM_DESK = 3;

export function PreviewRows({ preview, acceptedCount, orderCount }: ImportPreview) {
  const rows = useWidth().isDesk ? preview : preview.slice(0, SHOWN_AWAY_FROM_DESK);
  return (
    <Section title="Preview" icon="eye-outline">
      {acceptedCount === 0 && (
        <Notice tone="warning">
          No row can be imported. Check the reasons, and what each column is read as.
        </Notice>
      )}
      {acceptedCount > 0 && orderCount === 0 && (
        <Notice tone="info">
          Only clients will be imported. An order needs a property address and a shoot date.
        </Notice>
      )}
      <Stack gap="sm">
        {rows.map((row) => (
          <PreviewRow key={row.row} {...row} />
        ))}
      </Stack>
      {acceptedCount > rows.length && (
        <Txt kind="small" muted>
          And {plural(acceptedCount - rows.length, 'more row')}
        </Txt>
      )}
    </Section>
  );
}

function PreviewRow({ row, client, order }: AcceptedRow) {
  const styles = useStyles();
  const { timeZone, currency } = useMembership().company;
  const when = (at: string) => `${showDay(dayOf(at, timeZone))}, ${showTime(at, timeZone)}`;
  return (
    <Stack gap="xs" style={styles.row}>
      <Inline>
        <Stack fill>
          <Txt bold>{client.name}</Txt>
        </Stack>
        {order && <Pill label={STAGE_LABELS[order.stage]} tone={STAGE_TONES[order.stage]} />}
        <Txt kind="caption" muted>
          Row {row}
        </Txt>
      </Inline>
      <Fact icon="email-outline">
        {[client.email, client.phone, client.brokerage].filter(Boolean).join(' · ')}
      </Fact>
      {order && (
        <>
          <Fact icon="map-marker-outline">{order.address}</Fact>
          <Fact icon="calendar-clock-outline">
            {[when(order.startAt), order.service, showMoney(order.amount, currency)].join(' · ')}
          </Fact>
        </>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    padding: space.sm,
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: palette.divider,
  },
}));
