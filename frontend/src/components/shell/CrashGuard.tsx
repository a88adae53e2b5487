import { Component, type ContextType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ServicesContext } from '../../services/services';
import { cache, outdateAll } from '../../store/cache';
import { useAppDispatch } from '../../store/hooks';
import { themedStyles } from '../../styles/themedStyles';
import { Stack } from '../common/Stack';
import { EmptyState } from '../common/States';

/** Keeps a crash to the part that crashed. The store, with any waiting changes, lives on. */
export class CrashGuard extends Component<{ children: ReactNode }, { crash?: Error }> {
  static contextType = ServicesContext;
  state: { crash?: Error } = {};

  static getDerivedStateFromError(crash: Error) {
    return { crash };
  }

  componentDidCatch(error: Error) {
    (this.context as ContextType<typeof ServicesContext>)?.reportCrash?.(error);
  }

  render() {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <Crashed crash={crash} onRetry={() => this.setState({ crash: undefined })} />;
  }
}

function Crashed({ crash, onRetry }: { crash: Error; onRetry(): void }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();

  async function retryWithFreshData() {
    dispatch(outdateAll());
    // A read that was already under way is made again when it ends.
    const running = () => dispatch(cache.util.getRunningQueriesThunk());
    while (running().length > 0) await Promise.all(running());
    onRetry();
  }

  // React never asks again for a screen whose script failed to load, as after an upgrade.
  const needsReload = Platform.OS === 'web' && crash.name === 'AsyncRequireError';
  const advice = needsReload
    ? {
        title: 'This screen did not load',
        message: 'Reload once you have a connection. Nothing is lost.',
        action: { label: 'Reload', onPress: () => window.location.reload() },
      }
    : {
        title: 'Something went wrong',
        message: 'What you saved is safe, and so are changes that are still waiting.',
        action: { label: 'Try again', onPress: retryWithFreshData },
      };
  return (
    <Stack fill style={styles.screen}>
      <EmptyState icon="emoticon-sad-outline" tone="danger" {...advice} />
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { justifyContent: 'center', backgroundColor: palette.page },
}));
