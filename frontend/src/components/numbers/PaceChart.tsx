import { decimalsOf, type Output } from '@dormer/domain';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline, Text } from 'react-native-svg';
import { useMembership } from '../../hooks/useMembership';
import { usePalette } from '../../styles/theme';
import { paceLayout, type ChartPoint } from './paceLayout';

const HEIGHT = 260;
const INSET = { top: 30, right: 12, bottom: 26, left: 44 };
const LABEL_WIDTH = 46;
const FONT = {
  fontSize: 12,
  fontFamily: Platform.select({
    web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
  }),
};

export const GOAL_DASHES = '6 5';

interface Props {
  figures: Output<'getGoal'>;
  until: 'month' | 'year';
}

export function PaceChart({ description, ...props }: Props & { description: string }) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && <Drawing {...props} width={width} />}
    </View>
  );
}

function Drawing({ figures, until, width }: Props & { width: number }) {
  const palette = usePalette();
  const { currency } = useMembership().company;
  const across = width - INSET.left - INSET.right;
  const { days, top, target, now, paidLine, dayTicks, amountTicks } = paceLayout(figures, {
    until,
    room: Math.floor(across / LABEL_WIDTH),
    decimals: decimalsOf(currency),
  });
  const x = (day: number) => INSET.left + (across * day) / days;
  const y = (amount: number) =>
    INSET.top + (HEIGHT - INSET.top - INSET.bottom) * (1 - amount / top);
  const trace = (points: ChartPoint[]) =>
    points.map(([day, amount]) => `${x(day)},${y(amount)}`).join(' ');
  const lettering = { ...FONT, fill: palette.muted };

  return (
    <Svg width={width} height={HEIGHT}>
      <Text {...lettering} x={x(0) - 8} y={12} textAnchor="end">
        {currency}
      </Text>
      {amountTicks.map(({ at, label }) => (
        <G key={at}>
          <Line
            x1={x(0)}
            x2={x(days)}
            y1={y(at)}
            y2={y(at)}
            stroke={at === 0 ? palette.border : palette.divider}
          />
          <Text {...lettering} x={x(0) - 8} y={y(at) + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {dayTicks.map(({ at, label }) => (
        <G key={at}>
          <Line x1={x(at)} x2={x(at)} y1={y(0)} y2={y(0) + 5} stroke={palette.border} />
          <Text {...lettering} x={x(at)} y={HEIGHT - 6} textAnchor="middle">
            {label}
          </Text>
        </G>
      ))}
      {target > 0 && (
        <Line
          x1={x(0)}
          y1={y(0)}
          x2={x(days)}
          y2={y(target)}
          stroke={palette.muted}
          strokeWidth={2}
          strokeDasharray={GOAL_DASHES}
        />
      )}
      <Polygon points={trace([...paidLine, [now[0], 0]])} fill={palette.primary} opacity={0.12} />
      <Polyline
        points={trace(paidLine)}
        fill="none"
        stroke={palette.primary}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={x(now[0])} cy={y(now[1])} r={4.5} fill={palette.primary} />
    </Svg>
  );
}

const styles = StyleSheet.create({ frame: { height: HEIGHT, overflow: 'hidden' } });
