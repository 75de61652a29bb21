import { clsx } from 'clsx';
import { use, type ReactNode, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { ActionBar } from './action-bar';
import { BottomInset } from './bottom-inset';
import { PAGE_WIDTHS, type PageWidth } from './page-width';
import { usePullToRefresh } from './use-pull-to-refresh';

export interface ScreenFrameProps {
  width?: PageWidth;
  /** False for content that fills the screen and scrolls by itself. It then gets no padding. */
  scroll?: boolean;
  /** Buttons, docked at the bottom. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export function Screen({
  width = 'form',
  scroll = true,
  footer,
  onRefresh,
  scrollRef,
  onScroll,
  children,
}: ScreenFrameProps): ReactNode {
  const refreshControl = usePullToRefresh(onRefresh);
  const clearOfHomeBar = { marginBottom: footer ? 0 : use(BottomInset) };
  return (
    <View className="flex-1 bg-page">
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          onScroll={onScroll}
          scrollEventThrottle={onScroll && 1}
          tabIndex={0}
          className="web:-outline-offset-2"
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="grow"
          refreshControl={refreshControl}
        >
          <View className={clsx('grow gap-4 p-4 desk:py-6', PAGE_WIDTHS[width])} style={clearOfHomeBar}>
            {children}
          </View>
        </ScrollView>
      ) : (
        <View className={clsx('flex-1', PAGE_WIDTHS[width])} style={clearOfHomeBar}>
          {children}
        </View>
      )}
      {footer ? <ActionBar width={width}>{footer}</ActionBar> : null}
    </View>
  );
}
