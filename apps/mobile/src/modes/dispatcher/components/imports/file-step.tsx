import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTemplateDownload, type ImportSource } from '../../hooks/use-import';
import { FileTile } from './file-tile';
import { StepTrail } from './step-trail';
import { Button, Field, Screen, Segmented } from '@/components/kit';
import { ClientPicker } from '@/components/pickers/client-picker';
import { ContractPicker } from '@/components/pickers/contract-picker';

export type ImportDraft = Pick<ImportSource, 'kind'> & Partial<ImportSource>;

interface FileStepProps {
  draft: ImportDraft;
  onChange(draft: ImportDraft): void;
  onContinue(): void;
}

const KINDS = ['interventions', 'sites'] as const;

export function FileStep({ draft, onChange, onContinue }: FileStepProps): ReactNode {
  const { t } = useTranslation(['rollouts', 'common']);
  const { kind, ownerId, file } = draft;
  const downloadTemplate = useTemplateDownload(kind);
  const [hasTried, setHasTried] = useState(false);
  const OwnerPicker = kind === 'sites' ? ClientPicker : ContractPicker;
  const lacksOwner = hasTried && !ownerId;

  return (
    <Screen
      footer={
        <Button
          label={t('common:actions.continue')}
          onPress={ownerId && file ? onContinue : () => setHasTried(true)}
        />
      }
    >
      <StepTrail step="file" />
      <Field label={t('import.kind')} hint={t(`import.${kind}.hint`)}>
        <Segmented
          label={t('import.kind')}
          options={KINDS.map((value) => ({ value, label: t(`import.${value}.name`) }))}
          value={kind}
          onChange={(chosen) => chosen !== kind && onChange({ kind: chosen, file })}
        />
      </Field>
      <Field
        label={t(`import.${kind}.owner`)}
        error={lacksOwner ? t(`import.${kind}.ownerMissing`) : undefined}
      >
        <OwnerPicker
          label={t(`import.${kind}.owner`)}
          value={ownerId}
          invalid={lacksOwner}
          onChange={(id) => onChange({ ...draft, ownerId: id ?? undefined })}
        />
      </Field>
      <FileTile
        file={file}
        error={hasTried && !file ? t('file.missing') : undefined}
        onChange={(chosen) => onChange({ ...draft, file: chosen })}
      />
      <Button
        compact
        variant="link"
        icon="download"
        label={t('file.template')}
        onPress={downloadTemplate}
        className="self-center"
      />
    </Screen>
  );
}
