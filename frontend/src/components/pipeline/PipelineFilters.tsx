import { Suspense, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { later } from '../../navigation/later';
import { space } from '../../styles/theme';
import { Chip, ChipBar } from '../common/Chips';
import { OptionSheet } from '../common/OptionSheet';
import { SearchBox } from '../common/SearchBox';
import type { Filters } from './usePipelineFilters';

const DatesSheet = later((rest) => rest.DatesSheet);

export function PipelineFilters({ filters }: { filters: Filters }) {
  const { isPhone } = useWidth();
  const team = useRead('listMembers', {}).data?.items ?? [];
  const [open, setOpen] = useState<'dates' | 'person'>();
  const { period, cancelled } = filters;
  const { memberId, history = false } = filters.filter;

  function pickDates(name?: string) {
    setOpen(undefined);
    filters.setDates(name);
  }

  return (
    <View style={[styles.bar, !isPhone && styles.inOneRow]}>
      <View style={isPhone ? styles.searchAbove : styles.searchBeside}>
        <SearchBox label="Search address or client" {...filters.box} />
      </View>
      <ChipBar>
        <Chip
          icon="calendar-outline"
          label={period?.label ?? 'Any date'}
          selected={!!period}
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
          onPress={() => filters.setCancelled(!cancelled)}
        />
        <Chip
          label="Imported history"
          selected={history}
          onPress={() => filters.setHistory(!history)}
        />
      </ChipBar>
      {open === 'dates' && (
        <Suspense>
          <DatesSheet value={period} onPick={pickDates} />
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
          onPick={filters.setMemberId}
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
