import { Component, type ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from './empty-state';
import { reloadPage } from '@/device/page';
import { i18n } from '@/i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  private readonly retry = (): void => {
    reloadPage();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    return (
      <View role="alert" className="flex-1 bg-page">
        <EmptyState
          icon="error-outline"
          title={i18n.t('errors.crashTitle')}
          hint={i18n.t('errors.crashHint')}
          action={{ label: i18n.t('actions.retry'), icon: 'refresh', onPress: this.retry }}
        />
      </View>
    );
  }
}
