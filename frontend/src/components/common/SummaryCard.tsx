import type { ReactNode } from 'react';
import { Section } from './Section';
import { Inline } from './Stack';
import { Txt } from './Txt';

interface Props {
  title: ReactNode;
  pill: ReactNode;
  children: ReactNode;
}

/** The first card of a detail screen. */
export function SummaryCard({ title, pill, children }: Props) {
  return (
    <Section>
      <Inline spread top>
        <Txt kind="headline" role="heading" aria-level={2} selectable>
          {title}
        </Txt>
        {pill}
      </Inline>
      {children}
    </Section>
  );
}
