import { View } from 'react-native';
import { useMoney } from '../../hooks/useMoney';
import { radius, space, usePalette, type Tone } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

interface Bar {
  label: string;
  count: number;
  total: number;
  tone?: Tone;
}

/** Amounts, each above a bar drawn to the scale of the largest. */
export function AmountBars({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const money = useMoney();
  const { tones } = usePalette();
  const largest = Math.max(1, ...bars.map(({ total }) => total));
  return bars.map(({ label, count, total, tone = 'info' }) => (
    <Stack key={label} gap="xs">
      <Inline top>
        <Stack fill>
          <Txt kind="small">
            {label}
            {count > 0 && ` (${count})`}
          </Txt>
        </Stack>
        <Txt kind="small" bold>
          {money(total)}
        </Txt>
      </Inline>
      <View style={styles.bar}>
        <View
          style={[
            styles.bar,
            { width: `${(100 * total) / largest}%`, backgroundColor: tones[tone].text },
          ]}
        />
      </View>
    </Stack>
  ));
}

const useStyles = themedStyles((palette) => ({
  bar: { height: space.sm, borderRadius: radius.pill, backgroundColor: palette.well },
}));
