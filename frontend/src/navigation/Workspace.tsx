import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevicePush } from '../hooks/useDevicePush';
import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useMembership } from '../hooks/useMembership';
import { useUploadUpkeep } from '../hooks/useUploads';
import { useWidth } from '../hooks/useWidth';
import { useServices } from '../services/services';
import { usePalette } from '../styles/theme';
import { usePrefetch } from './later';
import { linkingFor } from './linking';
import { TabBar } from './TabBar';
import { tabName, tabsFor } from './tabs';
import { TabStack } from './TabStack';

const Tabs = createBottomTabNavigator();

// The first card that is drawn asks sooner.
const PREFETCH_BY_MS = 3000;

/** Everything behind the sign-in gate: the role's tabs, each with a stack. */
export function Workspace() {
  const { role } = useMembership().member;
  const { origin } = useServices();
  const { isDesk } = useWidth();
  const { page } = usePalette();
  const linking = useMemo(() => linkingFor(role, origin), [role, origin]);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  useLiveUpdates();
  useDevicePush();
  useUploadUpkeep();
  usePrefetch(PREFETCH_BY_MS);

  return (
    <NavigationContainer
      linking={linking}
      theme={theme}
      documentTitle={{
        formatter: (options) => [options?.title, 'Dormer'].filter(Boolean).join(' · '),
      }}
    >
      <SafeAreaView edges={['left', 'right']} style={{ flex: 1, backgroundColor: page }}>
        <Tabs.Navigator
          backBehavior="fullHistory"
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{ headerShown: false, tabBarPosition: isDesk ? 'left' : 'bottom' }}
        >
          {tabsFor(role).map(({ root }) => (
            <Tabs.Screen key={root} name={tabName(root)}>
              {() => <TabStack root={root} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </SafeAreaView>
    </NavigationContainer>
  );
}
