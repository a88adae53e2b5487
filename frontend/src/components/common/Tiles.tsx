import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { usePress } from '../../hooks/usePerform';
import { radius, space, usePalette, type Tone } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

/** A wrapping row of `FigureTile`s. */
export function Tiles({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Inline wrap style={styles.tiles}>
      {children}
    </Inline>
  );
}

const ACTION_WIDTH = 84;
const MOST_IN_A_ROW = 6;

type TileAction = Action & { icon: IconName };

/** A detail screen's actions, shared out evenly over as few rows as hold them. */
export function ActionTiles({ actions }: { actions: (TileAction | false)[] }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const shown = actions.filter((action) => action !== false);
  const fitting = Math.min(Math.floor(width / fontScale / ACTION_WIDTH) || 1, MOST_IN_A_ROW);
  const rows = Math.ceil(shown.length / fitting);
  const across = Math.ceil(shown.length / rows);
  if (rows === 0) return null;
  return (
    <Stack gap="sm">
      {Array.from({ length: rows }, (_, row) => (
        <Inline key={row} style={styles.tiles}>
          {shown.slice(row * across, (row + 1) * across).map((action) => (
            <ActionTile key={action.label} {...action} />
          ))}
        </Inline>
      ))}
    </Stack>
  );
}

function ActionTile({ label, icon, onPress, disabled }: TileAction) {
  const styles = useStyles();
  const palette = usePalette();
  const { press, busy } = usePress(onPress);
  return (
    <Touchable onPress={press} disabled={disabled} style={[styles.tile, styles.action]}>
      {busy ? (
        <ActivityIndicator size={24} aria-label="Working" />
      ) : (
        <Icon name={icon} size={24} color={palette.primary} />
      )}
      <Txt kind="caption" bold style={styles.label}>
        {label}
      </Txt>
    </Touchable>
  );
}

// A figure must not break across lines.
const roomFor = (figure: string) => Math.max(150, 2 * space.md + 11.5 * figure.length);

export function FigureTile({
  label,
  value,
  note,
  tone,
}: {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Stack
      gap="xs"
      role="group"
      aria-label={label}
      style={[styles.tile, styles.figure, { flexBasis: roomFor(value) * fontScale }]}
    >
      <Txt kind="small" muted>
        {label}
      </Txt>
      <Txt kind="title" tone={tone}>
        {value}
      </Txt>
      {note && (
        <Txt kind="caption" muted>
          {note}
        </Txt>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radius.section,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  action: {
    flexBasis: 88,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 12,
    paddingHorizontal: space.xs,
  },
  figure: { padding: space.md },
  label: { textAlign: 'center' },
}));
