import { IMPORT_OUTCOMES } from '@roundbook/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewedImport } from '../../hooks/use-import';
import { CountTiles } from '../rollouts/count-tiles';
import { ConfirmImportSheet } from './confirm-import-sheet';
import { OUTCOME_TONES } from './outcome-tones';
import { PreviewRow } from './preview-row';
import { StepButtons } from './step-buttons';
import { StepTrail } from './step-trail';
import { Banner, EmptyState, PagedList, Screen, Text } from '@/components/kit';

const FILTERS = [...IMPORT_OUTCOMES, 'needsPosition'] as const;
const TONES = { ...OUTCOME_TONES, needsPosition: 'warning' } as const;
const MOST_PRESSING_FIRST = ['refused', 'changed', 'created', 'unchanged'];

export function ReviewStep({ session, preview, onBack }: PreviewedImport & { onBack(): void }): ReactNode {
  const { t } = useTranslation('rollouts');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>();
  const [isNaming, setIsNaming] = useState(false);
  const { counts } = preview;
  const toWrite = counts.created + counts.changed;
  const makesRollout = session.kind === 'interventions' && counts.created > 0;

  const rows = useMemo(
    () =>
      MOST_PRESSING_FIRST.flatMap((outcome) => preview.rows.filter((row) => row.outcome === outcome)).filter(
        (row) => (filter === 'needsPosition' ? row.needsPosition : row.outcome === (filter ?? row.outcome)),
      ),
    [filter, preview.rows],
  );

  return (
    <Screen
      width="wide"
      scroll={false}
      footer={
        <StepButtons
          onBack={onBack}
          label={toWrite > 0 ? t('review.import', { count: toWrite }) : t('review.nothing')}
          disabled={toWrite === 0}
          onPress={() => (makesRollout ? setIsNaming(true) : session.confirm())}
        />
      }
    >
      <PagedList
        query={{ data: rows, error: null, refetch: session.preview.refetch }}
        keyOf={({ row }) => String(row)}
        renderItem={(row) => <PreviewRow row={row} />}
        gap={8}
        empty={
          <EmptyState
            icon="filter-alt-off"
            title={t('review.noRows')}
            action={{ label: t('showAll'), variant: 'secondary', onPress: () => setFilter(undefined) }}
          />
        }
        header={
          <>
            <StepTrail step="review" />
            <Text variant="secondary">{t('review.nothingWritten', { name: session.file.name })}</Text>
            <CountTiles
              label={t('review.filter')}
              tiles={FILTERS.map((value) => ({
                value,
                label: t(`outcomes.${value}`),
                count: counts[value],
                tone: TONES[value],
              }))}
              selected={filter}
              onSelect={setFilter}
            />
            {counts.refused > 0 && (
              <Banner
                tone="warning"
                message={t('review.refused', { count: counts.refused })}
                action={{
                  label: t('review.downloadRefused'),
                  icon: 'download',
                  onPress: session.downloadRefused,
                }}
              />
            )}
          </>
        }
      />
      {isNaming && (
        <ConfirmImportSheet session={session} preview={preview} onClose={() => setIsNaming(false)} />
      )}
    </Screen>
  );
}
