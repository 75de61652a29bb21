import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../controls/button';
import { Banner } from '../feedback/banner';
import { Screen, type ScreenFrameProps } from '../layout/screen';
import { Sheet, type SheetProps } from '../overlays/sheet';
import { confirmDiscard, useDiscardGuard, useUnloadGuard } from './discard-guard';
import type { FormStatus } from './use-app-form';

interface FormFooterProps {
  form: FormStatus;
  submitLabel?: string;
  destructive?: boolean;
  /** Other buttons, which come before the main one. */
  actions?: ReactNode;
}

/** The failure stands by the button, where it is seen however long the form is. */
function FormFooter({ form, submitLabel, destructive, actions }: FormFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.failure ? (
        <View className="w-full">
          <Banner tone="danger" message={form.failure} />
        </View>
      ) : null}
      {actions}
      <Button
        label={submitLabel ?? t('actions.save')}
        variant={destructive ? 'danger' : 'primary'}
        busy={form.isSaving}
        onPress={form.submit}
        className="tablet:min-w-28"
      />
    </>
  );
}

export function FormSheet(props: FormFooterProps & Omit<SheetProps, 'footer'>): ReactNode {
  useUnloadGuard(props.form.hasUnsavedChanges);
  async function close(): Promise<void> {
    if (!props.form.hasUnsavedChanges || (await confirmDiscard())) await props.onClose();
  }
  return <Sheet {...props} onClose={close} footer={<FormFooter {...props} />} />;
}

export function FormScreen(props: FormFooterProps & Omit<ScreenFrameProps, 'footer'>): ReactNode {
  useDiscardGuard(props.form.hasUnsavedChanges);
  return <Screen {...props} footer={<FormFooter {...props} />} />;
}
