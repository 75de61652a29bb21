import { FAILURE_REASONS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFailureForm } from '../../hooks/use-failure-form';
import { encodePhotoPurpose } from '../../hooks/use-interrupted-photos';
import { Field, FormSheet, RadioTiles, TextField, useField } from '@/components/kit';
import { PhotoInput } from '@/components/report-form/photos/photo-input';
import { usePhotoWait } from '@/components/report-form/photos/use-photo-wait';

export function CantCompleteSheet({ visitId, onClose }: { visitId: string; onClose(): void }): ReactNode {
  const { t } = useTranslation(['technician', 'common']);
  const { form, saveDraft, closeForm } = useFailureForm(visitId, onClose);
  const { isWaiting, waitFor } = usePhotoWait();
  const reason = useField({ form, name: 'reason', label: t('failure.reason') });
  const photo = useField({ form, name: 'photoId', label: t('common:fieldTypes.photo'), optional: true });
  const photoIds = photo.control.value ? [photo.control.value] : [];

  return (
    <FormSheet
      form={{ ...form, isSaving: form.isSaving || isWaiting }}
      title={t('failure.title')}
      subtitle={t('failure.hint')}
      submitLabel={t('failure.submit')}
      destructive
      onClose={closeForm}
    >
      <Field {...reason.frame}>
        <RadioTiles
          {...reason.control}
          options={FAILURE_REASONS.map((value) => ({ value, label: t(`common:failureReasons.${value}`) }))}
        />
      </Field>
      <TextField
        form={form}
        name="note"
        label={t('failure.note')}
        multiline
        optional={reason.control.value !== 'other'}
      />
      <Field {...photo.frame}>
        <PhotoInput
          label={photo.control.label}
          ids={photoIds}
          room={1 - photoIds.length}
          purpose={encodePhotoPurpose(visitId)}
          beforePicking={saveDraft}
          whileAdding={waitFor}
          onAdd={photo.control.onChange}
          onRemove={() => photo.control.onChange(null)}
        />
      </Field>
    </FormSheet>
  );
}
