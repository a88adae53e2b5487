import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePress } from '../../hooks/usePerform';
import { radius, space, usePalette } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { untilLayerIsGone } from './Layer';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const SEARCH_FROM = 12;
const MAX_SHOWN = 100;

export interface Option<T> {
  value: T;
  label: string;
  detail?: string | null;
  icon?: IconName;
  disabled?: boolean;
}

export function OptionRow({
  label,
  detail,
  icon,
  disabled,
  selected,
  onPress,
}: Omit<Option<unknown>, 'value'> & { selected?: boolean; onPress(): unknown }) {
  const palette = usePalette();
  const { press } = usePress(onPress);
  return (
    <Touchable onPress={press} disabled={disabled} aria-current={selected} style={styles.option}>
      {icon && <Icon name={icon} size={24} />}
      <Stack fill gap="none">
        <Txt bold={selected}>{label}</Txt>
        {!!detail && (
          <Txt kind="small" muted>
            {detail}
          </Txt>
        )}
      </Stack>
      {selected && <Icon name="check" color={palette.primary} />}
    </Touchable>
  );
}

interface Props<T> {
  title: string;
  options: Option<T>[];
  value?: T | null;
  /** If it returns a promise, a failure is shown. */
  onPick(value: T): unknown;
  onClose(): void;
}

/** A menu, or a choice of one. A long one can be searched. */
export function OptionSheet<T>({ title, options, value, onPick, onClose }: Props<T>) {
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const matches = options.filter(({ label, detail }) =>
    `${label} ${detail ?? ''}`.toLowerCase().includes(wanted),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={
        options.length >= SEARCH_FROM && (
          <SearchBox label="Search" value={search} onChange={setSearch} />
        )
      }
    >
      <Stack gap="none">
        {matches.slice(0, MAX_SHOWN).map((option, index) => (
          <OptionRow
            key={index}
            {...option}
            selected={option.value === value}
            onPress={async () => {
              onClose();
              await untilLayerIsGone();
              return onPick(option.value);
            }}
          />
        ))}
      </Stack>
      {matches.length === 0 && <Txt muted>Nothing matches.</Txt>}
      {matches.length > MAX_SHOWN && <Txt muted>Search to find the rest.</Txt>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: space.xxl,
    padding: space.sm,
    borderRadius: radius.field,
  },
});
