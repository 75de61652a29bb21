import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { ModalLayer } from './modal-layer';
import type { SheetParts } from './sheet-parts';

const SIZES = { narrow: 'max-w-md', regular: 'max-w-xl', wide: 'max-w-4xl' };

export function Dialog({
  title,
  header,
  footer,
  size,
  tall,
  docked,
  onClose,
  children,
}: SheetParts & { docked?: boolean }): ReactNode {
  return (
    <ModalLayer label={title} onClose={onClose}>
      <View
        className={clsx(
          'max-h-[92%] overflow-hidden bg-card shadow-floating web:motion-safe:animate-rise',
          docked ? 'mt-auto rounded-t-panel' : ['m-auto w-11/12 rounded-panel', SIZES[size]],
          tall && 'h-[40rem]',
        )}
      >
        {header}
        <ScrollView tabIndex={0} className="web:-outline-offset-2" keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer}
      </View>
    </ModalLayer>
  );
}
