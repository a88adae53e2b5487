import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Inline, Stack } from '../common/Stack';

const NARROWEST = 120;

/** Two short fields side by side, or one above the other when the text is too large for that. */
export function FieldPair({ children }: { children: [ReactElement, ReactElement] }) {
  const room = { flexGrow: 1, flexBasis: NARROWEST * useWindowDimensions().fontScale };
  return (
    <Inline top wrap>
      <Stack style={room}>{children[0]}</Stack>
      <Stack style={room}>{children[1]}</Stack>
    </Inline>
  );
}
