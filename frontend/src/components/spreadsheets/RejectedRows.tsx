import type { RejectedRow } from '@dormer/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_PRESS = 50;

interface Props {
  title: string;
  rows: RejectedRow[];
  children?: ReactNode;
}

export function RejectedRows({ title, rows, children }: Props) {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Section title={title} icon="alert-circle-outline">
      {children}
      <Stack gap="sm">
        {rows.slice(0, shown).map(({ row, reason }) => (
          <Inline key={row} top>
            <Txt kind="small" bold style={styles.number}>
              Row {row}
            </Txt>
            <Txt kind="small" tone="danger">
              {reason}
            </Txt>
          </Inline>
        ))}
      </Stack>
      {rows.length > shown && (
        <Button kind="text" label="Show more" onPress={() => setShown(shown + SHOWN_PER_PRESS)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ number: { minWidth: space.huge, flexShrink: 0 } });
