import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '../overlays/confirm';
import { askBeforeUnload } from '@/device/page';
import { i18n } from '@/i18n';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: i18n.t('form.discardTitle'),
    message: i18n.t('form.discardMessage'),
    confirmLabel: i18n.t('form.discard'),
    cancelLabel: i18n.t('form.keepEditing'),
    destructive: true,
  });
}

export function useUnloadGuard(hasUnsavedChanges: boolean): void {
  useEffect(() => (hasUnsavedChanges ? askBeforeUnload() : undefined), [hasUnsavedChanges]);
}

/** Asks before the screen is left, or the browser's tab closed, with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useUnloadGuard(hasUnsavedChanges);
}
