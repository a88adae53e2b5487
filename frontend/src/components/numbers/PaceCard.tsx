import { evenPace, showDay, yearOf, type Output } from '@dormer/domain';
import { useState } from 'react';
import Svg, { Line } from 'react-native-svg';
import { usePermissions } from '../../hooks/useMembership';
import { useMoney } from '../../hooks/useMoney';
import { usePalette } from '../../styles/theme';
import type { Action } from '../common/Button';
import { Chip } from '../common/Chips';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { EmptyState } from '../common/States';
import { Txt } from '../common/Txt';
import { GoalSheet } from './GoalSheet';
import { GOAL_DASHES, PaceChart } from './PaceChart';

export function PaceCard({ figures }: { figures: Output<'getGoal'> }) {
  const money = useMoney();
  const palette = usePalette();
  const { can } = usePermissions();
  const [until, setUntil] = useState<'month' | 'year'>('month');
  const [isSetting, setSetting] = useState(false);
  const { goal, paid, today } = figures;

  const setGoal: Action = {
    label: goal ? 'Change goal' : 'Set a goal',
    icon: 'flag-outline',
    disabled: !can('updateCompany'),
    onPress: () => setSetting(true),
  };
  const sheet = isSetting && (
    <GoalSheet key="goal" year={yearOf(today)} goal={goal} onClose={() => setSetting(false)} />
  );

  if (!goal && paid === 0) {
    return (
      <Section>
        <EmptyState
          icon="chart-line"
          title={`What is your goal for ${yearOf(today)}?`}
          message="Each paid invoice counts toward it, and a chart shows whether you are on pace."
          action={setGoal}
        />
        {sheet}
      </Section>
    );
  }

  const inWords = [
    `By ${showDay(today)}, clients have paid ${money(paid)} this year.`,
    goal
      ? `An even pace toward ${money(goal)} would be at ${money(evenPace(goal, today))}.`
      : 'Set a goal to see the pace that reaches it.',
  ].join(' ');

  return (
    <Section title="Pace" icon="chart-line" action={setGoal}>
      <Inline spread wrap>
        <Inline>
          <Chip label="So far" selected={until === 'month'} onPress={() => setUntil('month')} />
          <Chip label="Whole year" selected={until === 'year'} onPress={() => setUntil('year')} />
        </Inline>
        <Inline gap="md">
          <LineKey label="Paid" color={palette.primary} />
          {!!goal && <LineKey label="Goal" color={palette.muted} dashes={GOAL_DASHES} />}
        </Inline>
      </Inline>
      <PaceChart
        figures={figures}
        until={until}
        description="Chart of this year’s payments, added up day by day, against the goal’s line"
      />
      <Txt kind="small" muted>
        {inWords}
      </Txt>
      {sheet}
    </Section>
  );
}

function LineKey({ label, color, dashes }: { label: string; color: string; dashes?: string }) {
  return (
    <Inline gap="xs">
      <Svg width={18} height={4}>
        <Line x2={18} y1={2} y2={2} stroke={color} strokeWidth={2.5} strokeDasharray={dashes} />
      </Svg>
      <Txt kind="caption" muted>
        {label}
      </Txt>
    </Inline>
  );
}
