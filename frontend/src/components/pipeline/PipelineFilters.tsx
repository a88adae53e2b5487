import type { JobFilter } from '@dormer/domain';
import { Suspense, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebounced } from '../../hooks/useDebounced';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { later } from '../../navigation/later';
import { space } from '../../styles/theme';
import { Chip, ChipBar } from '../common/Chips';
import { OptionSheet } from '../common/OptionSheet';
import { SearchBox } from '../common/SearchBox';
import type { Dates } from './DatesSheet';

interface Filters {
  search: string;
  dates?: Dates;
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

const DatesSheet = later((rest) => rest.DatesSheet);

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
        <Suspense>
          <DatesSheet value={dates} onPick={(picked) => change({ dates: picked })} />
        </Suspense>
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
