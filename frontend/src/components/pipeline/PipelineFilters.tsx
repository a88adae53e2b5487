import { dayOf, showDay, type JobFilter } from '@dormer/domain';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useMembership } from '../../hooks/useMembership';
import { useNow } from '../../hooks/useNow';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { space } from '../../styles/theme';
import { MonthGrid } from '../calendar/MonthGrid';
import { Chip, ChipBar } from '../common/Chips';
import { OptionSheet } from '../common/OptionSheet';
import { SearchBox } from '../common/SearchBox';
import { Sheet } from '../common/Sheet';
import { Inline } from '../common/Stack';

interface Filters {
  search: string;
  dates?: { label: string; from: string; to: string };
  memberId?: string;
  cancelled?: boolean;
  history?: boolean;
}

export const NO_FILTERS: Filters = { search: '' };

export function useJobFilter({ search, dates, memberId, history }: Filters): JobFilter {
  const q = useDebounced(search.trim()) || undefined;
  return useMemo(
    () => ({ q, from: dates?.from, to: dates?.to, memberId, history: history || undefined }),
    [q, dates, memberId, history],
  );
}

const PERIODS = [
  ['Today', 'day', 0],
  ['Tomorrow', 'day', 1],
  ['This week', 'week', 0],
  ['Next week', 'week', 1],
  ['Last week', 'week', -1],
  ['This month', 'month', 0],
  ['Last month', 'month', -1],
] as const;

function DatesSheet({
  value,
  onPick,
}: {
  value: Filters['dates'];
  onPick(dates: Filters['dates']): void;
}) {
  const today = dayOf(useNow(), useMembership().company.timeZone);
  const periods = PERIODS.map(([label, unit, ahead]) => {
    const within = moment(today).add(ahead, unit);
    return {
      label,
      from: within.startOf(unit).format('YYYY-MM-DD'),
      to: within.endOf(unit).format('YYYY-MM-DD'),
    };
  });
  return (
    <Sheet title="Shoot date" onClose={() => onPick(value)}>
      <Inline wrap gap="xs">
        <Chip label="Any date" selected={!value} onPress={() => onPick(undefined)} />
        {periods.map((period) => (
          <Chip
            key={period.label}
            label={period.label}
            selected={period.label === value?.label}
            onPress={() => onPick(period)}
          />
        ))}
      </Inline>
      <MonthGrid
        selected={value?.from === value?.to ? value?.from : undefined}
        onPick={(day) => onPick({ label: showDay(day), from: day, to: day })}
      />
    </Sheet>
  );
}

export function PipelineFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange(filters: Filters): void;
}) {
  const { isPhone } = useWidth();
  const team = useRead('listMembers', {}).data?.items ?? [];
  const [open, setOpen] = useState<'dates' | 'person'>();
  const { dates, memberId, cancelled = false, history = false } = filters;

  function change(changes: Partial<Filters>) {
    setOpen(undefined);
    onChange({ ...filters, ...changes });
  }

  return (
    <View style={[styles.bar, !isPhone && styles.inOneRow]}>
      <View style={isPhone ? styles.searchAbove : styles.searchBeside}>
        <SearchBox
          label="Search address or client"
          value={filters.search}
          onChange={(search) => change({ search })}
        />
      </View>
      <ChipBar>
        <Chip
          icon="calendar-outline"
          label={dates?.label ?? 'Any date'}
          selected={!!dates}
          onPress={() => setOpen('dates')}
        />
        <Chip
          icon="account-outline"
          label={team.find(({ id }) => id === memberId)?.name ?? 'Everyone'}
          selected={!!memberId}
          onPress={() => setOpen('person')}
        />
        <Chip
          label="Cancelled"
          selected={cancelled}
          onPress={() => change({ cancelled: !cancelled })}
        />
        <Chip
          label="Imported history"
          selected={history}
          onPress={() => change({ history: !history })}
        />
      </ChipBar>
      {open === 'dates' && (
        <DatesSheet value={dates} onPick={(picked) => change({ dates: picked })} />
      )}
      {open === 'person' && (
        <OptionSheet
          title="Whose jobs"
          value={memberId}
          options={[
            { value: undefined, label: 'Everyone' },
            ...team.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          onPick={(picked) => change({ memberId: picked })}
          onClose={() => setOpen(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: space.sm, gap: space.xs },
  inOneRow: { flexDirection: 'row', flexWrap: 'wrap', paddingBottom: space.sm },
  searchAbove: { paddingHorizontal: space.md },
  searchBeside: { width: 280, marginLeft: space.md },
});
