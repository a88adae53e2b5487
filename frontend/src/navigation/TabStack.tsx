import { useIsFocused } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { Suspense, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Stack as Column } from '../components/common/Stack';
import { Skeleton } from '../components/common/States';
import { CrashGuard } from '../components/shell/CrashGuard';
import { Header } from '../components/shell/Header';
import { useMembership } from '../hooks/useMembership';
import { useAppSelector } from '../store/hooks';
import { whenHere } from './later';
import type { ParamList, ScreenName } from './screen';
import { screensFor } from './screens';

const Stack = createStackNavigator<ParamList>();
const UploadTray = whenHere((rest) => rest.UploadTray);

const aroundScreen = ({ children }: { children: ReactElement }) => (
  <CrashGuard>
    <Suspense fallback={<Skeleton />}>{children}</Suspense>
  </CrashGuard>
);

export function TabStack({ root }: { root: ScreenName }) {
  const { role } = useMembership().member;
  const isShowing = useIsFocused();
  const hasUploads = useAppSelector((state) => state.uploads.length > 0);
  return (
    <Column fill gap="none" role="main" style={!isShowing && styles.hidden}>
      <Stack.Navigator
        initialRouteName={root}
        screenLayout={aroundScreen}
        screenOptions={{
          header: (props) => <Header {...props} />,
          headerMode: 'screen',
          cardStyle: styles.card,
        }}
      >
        {screensFor(role).map(({ name, component, title }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
      {isShowing && hasUploads && <UploadTray />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Without this a browser grows the card to its content, and nothing inside it scrolls.
  card: { flex: 1 },
  // A browser leaves the other tabs underneath, where the keyboard could still reach them.
  hidden: Platform.select({ web: { display: 'none' }, default: {} }),
});
