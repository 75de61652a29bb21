import { unique } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedImport } from '../../hooks/use-import';
import { Columns, Field, SectionCard, Select, Tag } from '@/components/kit';

const FIRST_ROWS = Array.from({ length: 11 }, (_, row) => row);

export function SheetCard({ session, preview }: PreviewedImport): ReactNode {
  const { t } = useTranslation('rollouts');
  const { file, choices, choose } = session;
  const lastRow = preview.rows[preview.rows.length - 1].row;
  const headerRows = unique([...FIRST_ROWS, preview.headerRow]).filter((row) => row < lastRow);

  return (
    <SectionCard
      icon="description"
      title={file.name}
      action={<Tag label={t('sheet.rows', { count: preview.rows.length })} />}
    >
      <Columns>
        {preview.tabs.length > 1 && (
          <Field label={t('sheet.tab')}>
            <Select
              label={t('sheet.tab')}
              options={preview.tabs.map((label, index) => ({ value: index + 1, label }))}
              value={choices.tab ?? preview.tab}
              onChange={(tab) =>
                choose({ tab, headerRow: undefined, columns: undefined, dateOrder: undefined })
              }
            />
          </Field>
        )}
        <Field label={t('sheet.headers')}>
          <Select
            label={t('sheet.headers')}
            options={headerRows.map((row) => ({
              value: row,
              label: row ? t('sheet.inRow', { row }) : t('sheet.noHeaders'),
            }))}
            value={choices.headerRow ?? preview.headerRow}
            onChange={(headerRow) => choose({ headerRow, columns: undefined })}
          />
        </Field>
      </Columns>
    </SectionCard>
  );
}
