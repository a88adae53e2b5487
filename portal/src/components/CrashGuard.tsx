import { mdiAlertCircleOutline, mdiRefresh } from '@mdi/js';
import { Component, type ReactNode } from 'react';
import { Button } from './Button';
import { EmptyState } from './States';

/** Shown in place of a blank page, such as when a page's script cannot be fetched. */
export class CrashGuard extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon={mdiAlertCircleOutline}
        tone="danger"
        title="This page did not load"
        message="Check your connection, then reload it."
      >
        <Button icon={mdiRefresh} onClick={() => window.location.reload()}>
          Reload
        </Button>
      </EmptyState>
    );
  }
}
