import { showTotals, type InvoiceTotals } from '@dormer/domain';
import { Divider } from 'react-native-paper';
import { useMembership } from '../../hooks/useMembership';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

export function TotalRows({ totals }: { totals: InvoiceTotals }) {
  const { currency } = useMembership().company;
  return (
    <Stack gap="sm">
      <Divider />
      {showTotals(totals, currency).map(({ label, value, strong }) => (
        <Inline key={label} spread>
          <Txt bold={strong} muted={!strong}>
            {label}
          </Txt>
          <Txt bold={strong}>{value}</Txt>
        </Inline>
      ))}
    </Stack>
  );
}
