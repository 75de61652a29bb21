import { LIMITS } from '@roundbook/domain';
import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportFile } from '../../hooks/use-import';
import { Field, IconDisc, Text, Touchable } from '@/components/kit';
import { pickSpreadsheet } from '@/device/pick-spreadsheet';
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

  async function pick(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    const { name, uri, size } = picked;
    if (size > LIMITS.importBytes) return refuse(t('file.tooLarge', { ...limits, name }));
    onChange({ name, uri, bytes: await picked.read() });
    setRefusal(undefined);
  }

  return (
    <Field label={t('file.label')} error={refusal ?? error}>
      <Touchable
        onPress={() => void pick().catch(() => refuse(t('file.unreadable')))}
        className={clsx(
          'items-center gap-1 rounded-panel border-2 px-4 py-8 hover:border-primary-edge active:opacity-70',
          file ? 'border-success-edge bg-success-faint' : 'border-dashed border-line-strong bg-card',
        )}
      >
        <IconDisc name={file ? 'task' : 'upload-file'} size={52} tone={file ? 'success' : 'info'} />
        <Text variant="heading" className="mt-2 max-w-full text-center">
          {file?.name ?? t('file.choose')}
        </Text>
        <Text variant="secondary" className="text-center">
          {file ? t('file.change') : t('file.limits', limits)}
        </Text>
      </Touchable>
    </Field>
  );
}
