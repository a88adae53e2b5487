import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useWidth } from '../../hooks/useWidth';
import { maxWidth, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Inline, Stack } from './Stack';

type PageWidth = keyof typeof maxWidth;

export const centred = (width: PageWidth) =>
  ({ width: '100%', maxWidth: maxWidth[width], alignSelf: 'center' }) as const;

/** Room under a scrolling page for the create button. */
export const FOOT_ROOM = 88;

/** A screen's scrolling body. */
export function Page({ width = 'medium', children }: { width?: PageWidth; children: ReactNode }) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[centred(width), styles.page]}
    >
      {children}
    </ScrollView>
  );
}

/** The bar under a `Page` that holds its main button. */
export function FootBar({
  width = 'medium',
  children,
}: {
  width?: PageWidth;
  children: ReactNode;
}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Stack gap="sm" style={[centred(width), styles.inBar]}>
        {children}
      </Stack>
    </View>
  );
}

/** Two columns at a desk, and one above the other elsewhere. */
export function Columns({ main, side }: { main: ReactNode; side: ReactNode }) {
  const styles = useStyles();
  const { isDesk } = useWidth();
  return (
    <Stack style={isDesk && styles.columns}>
      <Stack style={isDesk && styles.main}>{main}</Stack>
      <Stack style={isDesk && styles.side}>{side}</Stack>
    </Stack>
  );
}

/** A list with, at a desk, the chosen item's detail beside it. */
export function ListBeside({ list, detail }: { list: ReactNode; detail: ReactNode }) {
  const styles = useStyles();
  const { isDesk } = useWidth();
  return (
    <Inline fill gap="none" style={styles.panes}>
      <View style={isDesk ? styles.list : styles.pane}>{list}</View>
      {isDesk && <View style={styles.pane}>{detail}</View>}
    </Inline>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { padding: space.md, paddingBottom: FOOT_ROOM, gap: space.md },
  bar: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  inBar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  main: { flex: 3 },
  side: { flex: 2 },
  panes: { alignItems: 'stretch' },
  pane: { flex: 1 },
  list: {
    width: '38%',
    maxWidth: 440,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
  },
}));
