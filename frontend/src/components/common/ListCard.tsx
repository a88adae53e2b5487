import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { IconButton, type Action } from './Button';
import { Inline, Stack } from './Stack';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  title: string;
  subtitle?: string | null;
  /** `Fact` lines. */
  children?: ReactNode;
  /** A pill, and a date or an amount. */
  footer?: ReactNode;
  /** The button in the corner. */
  menu?: Action | false;
  /** Buttons under the card's text. */
  actions?: ReactNode;
  /** Laid over the part that is pressed. */
  overlay?: ReactNode;
  selected?: boolean;
  onPress(): void;
}

export function ListCard({
  title,
  subtitle,
  children,
  footer,
  menu,
  actions,
  overlay,
  selected,
  onPress,
}: Props) {
  const styles = useCardStyles();
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <Touchable onPress={onPress} style={styles.body}>
        <Stack gap="none" style={menu && styles.besideMenu}>
          <Txt kind="cardTitle" numberOfLines={3}>
            {title}
          </Txt>
          {!!subtitle && (
            <Txt kind="small" muted numberOfLines={2}>
              {subtitle}
            </Txt>
          )}
        </Stack>
        {children && <Stack gap="xs">{children}</Stack>}
        {footer && (
          <Inline spread wrap>
            {footer}
          </Inline>
        )}
        {overlay}
      </Touchable>
      {menu && (
        <View style={styles.menu}>
          <IconButton {...menu} icon={menu.icon ?? 'dots-vertical'} />
        </View>
      )}
      {actions && (
        <Inline wrap style={styles.actions}>
          {actions}
        </Inline>
      )}
    </View>
  );
}

export const useCardStyles = themedStyles((palette) => ({
  card: { borderRadius: radius.card, backgroundColor: palette.card, boxShadow: palette.shadow },
  selected: { boxShadow: `0 0 0 2px ${palette.primary}` },
  body: { padding: space.md, gap: space.sm, borderRadius: radius.card },
  besideMenu: { marginRight: space.lg },
  menu: { position: 'absolute', top: 6, right: 0 },
  actions: { padding: space.md, paddingTop: 0 },
}));
