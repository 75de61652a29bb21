import { Component, type ReactNode } from 'react';
import { EmptyState } from '@/components/kit';
import { i18n } from '@/i18n';

/** A browser with no WebGL, or no connection to fetch the map's code, still gets the rest of the screen. */
export class MapBoundary extends Component<{ children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? (
      <EmptyState icon="map" title={i18n.t('board:map.unavailable')} />
    ) : (
      this.props.children
    );
  }
}
