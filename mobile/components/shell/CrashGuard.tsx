import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Notice, Screen } from '@/components/ui';

/** Restarts rather than re-renders: that also cures a screen whose code failed to download. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Screen>
        <Notice
          icon="alert-circle-outline"
          tone="error"
          title="This screen couldn’t be shown"
          message="Everything that you saved is safe. Check your connection, then restart Nearpaw."
          action={{ label: 'Restart', onPress: () => void reloadAppAsync() }}
        />
      </Screen>
    );
  }
}
