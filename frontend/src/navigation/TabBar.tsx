import { isOwner } from '@dormer/domain';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Icon } from '../components/common/Icon';
import { Inline } from '../components/common/Stack';
import { Touchable } from '../components/common/Touchable';
import { Txt } from '../components/common/Txt';
import { Mark } from '../components/shell/Mark';
import { useMembership } from '../hooks/useMembership';
import { useUnreadMessages } from '../hooks/useUnreadMessages';
import { useWidth } from '../hooks/useWidth';
import { MAX_BAR_TEXT_SCALE, radius, space, usePalette } from '../styles/theme';
import { themedStyles } from '../styles/themedStyles';
import { tabName, tabsFor, type Tab } from './tabs';

const MORE = { label: 'More', icon: 'dots-horizontal' } as const;

/** A bar along the bottom, or at a desk a rail down the side. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { member, company } = useMembership();
  const { isDesk } = useWidth();
  const unread = useUnreadMessages();
  const tabs = tabsFor(member.role);
  const current = !isDesk && tabs[state.index]?.railOnly ? tabs.at(-1) : tabs[state.index];

  function open({ root }: Tab) {
    const target = state.routes.find(({ name }) => name === tabName(root))?.key;
    // The stack hears this, and goes back to its first screen if it is already showing.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(tabName(root));
  }

  const items = tabs
    .filter((tab) => isDesk || !tab.railOnly)
    .map((tab) => {
      const isCurrent = tab === current;
      const { label, icon } = tab.root === 'Settings' && !isDesk && isOwner(member) ? MORE : tab;
      const count = tab.root === 'Threads' ? unread : 0;
      const color = isCurrent ? palette.tones.info.text : palette.muted;
      return (
        <Touchable
          key={tab.root}
          role="tab"
          aria-selected={isCurrent}
          aria-label={count ? `${label}, ${count} unread` : label}
          onPress={() => open(tab)}
          style={isDesk ? [styles.railItem, isCurrent && styles.current] : styles.barItem}
        >
          <View style={!isDesk && [styles.barIcon, isCurrent && styles.current]}>
            <Icon name={icon} size={24} color={color} />
          </View>
          <Txt
            kind={isDesk ? 'small' : 'caption'}
            bold
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            style={{ color }}
          >
            {label}
          </Txt>
          {count > 0 && (
            <Badge size={18} style={isDesk ? styles.railBadge : styles.barBadge}>
              {Math.min(count, 99)}
            </Badge>
          )}
        </Touchable>
      );
    });

  if (!isDesk) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  }
  return (
    <ScrollView role="navigation" style={[styles.rail, { paddingTop: insets.top }]}>
      <Inline style={styles.brand}>
        <Mark size={32} />
        <Txt kind="label" numberOfLines={2}>
          {company.name}
        </Txt>
      </Inline>
      <View role="tablist" style={styles.railItems}>
        {items}
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  current: { backgroundColor: palette.tones.info.tint },
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  barItem: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  barIcon: { paddingHorizontal: space.md, paddingVertical: 3, borderRadius: radius.card },
  barBadge: { position: 'absolute', top: 2, left: '56%' },
  rail: {
    flexGrow: 0,
    width: 200,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  brand: { minHeight: 56, paddingHorizontal: space.md },
  railItems: { padding: space.sm, gap: space.xs },
  railItem: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: space.xxl,
    paddingHorizontal: 12,
    borderRadius: radius.section,
  },
  railBadge: { alignSelf: 'center', marginLeft: 'auto' },
}));
