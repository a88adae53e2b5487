import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from './Section';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string;
  pill: ReactNode;
  children: ReactNode;
}

/** The first card of a detail screen. A long title takes the width, and the pill goes under it. */
export function SummaryCard({ title, subtitle, pill, children }: Props) {
  return (
    <Section>
      <Inline spread wrap top>
        <Stack gap="none" style={styles.titles}>
          <Txt kind="headline" role="heading" aria-level={2} selectable>
            {title}
          </Txt>
          {!!subtitle && (
            <Txt muted selectable>
              {subtitle}
            </Txt>
          )}
        </Stack>
        {pill}
      </Inline>
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
