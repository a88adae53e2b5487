import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../common/Button';
import { Chip } from '../common/Chips';
import { Sheet } from '../common/Sheet';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

const twoDigits = (value: number) => String(value).padStart(2, '0');
const choices = (count: number, describe: (index: number) => [value: number, label: string]) =>
  Array.from({ length: count }, (_, index) => describe(index)).map(([value, label]) => ({
    value: twoDigits(value),
    label,
  }));

// From 6 AM, so that the working day comes first.
const HOURS = choices(24, (index) => {
  const hour = (index + 6) % 24;
  return [hour, `${hour % 12 || 12} ${hour < 12 ? 'AM' : 'PM'}`];
});
const MINUTES = choices(12, (index) => [index * 5, `:${twoDigits(index * 5)}`]);

interface Props {
  title: string;
  value: string;
  onPick(time: string): void;
  onClose(): void;
}

export function TimeSheet({ title, value, onPick, onClose }: Props) {
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  const parts = [
    { name: 'Hour', options: HOURS, chosen: hour, choose: setHour, across: 4 },
    { name: 'Minute', options: MINUTES, chosen: minute, choose: setMinute, across: 6 },
  ];

  function done() {
    onClose();
    onPick(`${hour}:${minute}`);
  }

  return (
    <Sheet title={title} onClose={onClose} footer={<Button label="Set time" onPress={done} />}>
      {parts.map(({ name, options, chosen, choose, across }) => (
        <Stack key={name} gap="xs" role="group" aria-label={name}>
          <Txt kind="small" muted>
            {name}
          </Txt>
          <Inline wrap gap="none">
            {options.map((option) => (
              <View
                key={option.value}
                style={[styles.cell, { minWidth: `${Math.floor(100 / across) - 1}%` }]}
              >
                <Chip
                  label={option.label}
                  selected={option.value === chosen}
                  onPress={() => choose(option.value)}
                />
              </View>
            ))}
          </Inline>
        </Stack>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, paddingHorizontal: 2 } });
