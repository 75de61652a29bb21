import { LIMITS } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportFile } from '../../hooks/use-import';
import { Field, IconDisc, Text, toast, Touchable } from '@/components/kit';
import { pickSpreadsheet, type PickedDocument } from '@/device/pick-spreadsheet';
import { useFileDrop } from '@/device/use-file-drop';
import { useFormat } from '@/hooks';

interface FileTileProps {
  file: ImportFile | undefined;
  error: string | undefined;
  onChange(file: ImportFile | undefined): void;
}

export function FileTile({ file, error, onChange }: FileTileProps): ReactNode {
  const { t } = useTranslation('rollouts');
  const format = useFormat();
  const [refusal, setRefusal] = useState<string>();
  const limits = { rows: LIMITS.importRows, size: format.megabytes(LIMITS.importBytes) };

  function refuse(reason: string): void {
    setRefusal(reason);
    onChange(undefined);
  }

  function take({ name, size, read }: PickedDocument): void {
    if (size > LIMITS.importBytes) return refuse(t('file.tooLarge', { ...limits, name }));
    setRefusal(undefined);
    read().then(
      (bytes) => onChange({ name, bytes }),
      () => refuse(t('file.unreadable')),
    );
  }

  const dropTarget = useRef<View>(null);
  const isDropping = useFileDrop(dropTarget, take);
  const restingLook = file
    ? 'border-success-edge bg-success-faint'
    : 'border-dashed border-line-strong bg-card';

  return (
    <Field label={t('file.label')} error={refusal ?? error}>
      <View ref={dropTarget}>
        <Touchable
          onPress={() => void pickSpreadsheet().then((picked) => picked && take(picked), toast.error)}
          className={clsx(
            'items-center gap-1 rounded-panel border-2 px-4 py-8 hover:border-primary-edge active:opacity-70 desk:py-14',
            isDropping ? 'border-primary bg-primary-faint' : restingLook,
          )}
        >
          <IconDisc name={file ? 'task' : 'upload-file'} size={52} tone={file ? 'success' : 'info'} />
          <Text variant="heading" className="mt-2 max-w-full text-center">
            {isDropping ? t('file.drop') : (file?.name ?? t('file.choose'))}
          </Text>
          <Text variant="secondary" className="text-center">
            {file ? t('file.change') : t('file.limits', limits)}
          </Text>
        </Touchable>
      </View>
    </Field>
  );
}
