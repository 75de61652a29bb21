import { clsx } from 'clsx';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { BottomInset } from './bottom-inset';
import { PAGE_WIDTHS, type PageWidth } from './page-width';

/** Buttons at full width on a phone, and in a row on the right from tablet width. The main one comes last. */
export function Actions({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="gap-2 tablet:flex-row tablet:flex-wrap tablet:items-center tablet:justify-end">
      {children}
    </View>
  );
}

export function ActionBar({
  width = 'full',
  children,
}: {
  width?: PageWidth;
  children: ReactNode;
}): ReactNode {
  return (
    <View className="border-t border-line bg-card" style={{ paddingBottom: use(BottomInset) }}>
      <View className={clsx('px-4 py-3', PAGE_WIDTHS[width])}>
        <Actions>{children}</Actions>
      </View>
    </View>
  );
}
