import { Component, type ContextType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { ServicesContext } from '../../services/services';
import { Page } from '../common/Page';
import { Section } from '../common/Section';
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

    // React never asks again for a screen whose script failed to load, as after an upgrade.
    const needsReload = Platform.OS === 'web' && crash.name === 'AsyncRequireError';
    return (
      <Page width="narrow">
        <Section>
          <EmptyState
            icon="emoticon-sad-outline"
            tone="danger"
            title={needsReload ? 'This screen did not load' : 'Something went wrong'}
            message={
              needsReload
                ? 'Reload once you have a connection. Nothing is lost.'
                : 'What you saved is safe, and so are changes that are still waiting.'
            }
            action={
              needsReload
                ? { label: 'Reload', onPress: () => window.location.reload() }
                : { label: 'Try again', onPress: () => this.setState({ crash: undefined }) }
            }
          />
        </Section>
      </Page>
    );
  }
}
