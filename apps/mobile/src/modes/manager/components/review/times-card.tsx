import type { VisitReview } from '@roundbook/contract';
import { VISIT_MOMENTS } from '@roundbook/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FigureRow } from './figure-row';
import { Button, Fact, Facts, SectionCard } from '@/components/kit';
import { useFormat } from '@/hooks';

export function TimesCard({ visit, onCorrect }: { visit: VisitReview; onCorrect(): void }): ReactNode {
  const { t } = useTranslation('monthEnd');
  const format = useFormat();
  const { entry, fromSiteLabel: site } = visit;
  const origin = site ? t('visit.fromSite', { site }) : t('visit.fromBase');
  const correctable = visit.travellingAt !== null && !visit.monthClosed;

  return (
    <SectionCard
      icon="schedule"
      tone="violet"
      title={t('visit.times')}
      action={
        correctable && (
          <Button compact variant="link" icon="edit" label={t('decide.correct')} onPress={onCorrect} />
        )
      }
    >
      <Facts>
        {VISIT_MOMENTS.map((moment) => (
          <Fact
            key={moment}
            label={t(`visit.${moment}`)}
            value={visit[moment] && format.dateTime(visit[moment])}
          />
        ))}
      </Facts>
      {entry && (
        <View className="gap-2.5 border-t border-line pt-3">
          <FigureRow label={t('columns.travelTime')} value={format.duration(entry.travelMin)} />
          <FigureRow label={t('columns.work')} value={format.duration(entry.workMin)} />
          <FigureRow label={t('columns.overtime')} value={format.duration(entry.overtimeMin)} />
          <FigureRow
            label={t('visit.km')}
            detail={entry.kmEntered ? t('visit.entered') : origin}
            value={entry.km === null ? t('visit.missing') : format.km(entry.km)}
            tone={entry.km === null ? 'amber' : undefined}
          />
          {entry.slaMet !== null && (
            <FigureRow
              label={t('columns.slaDueAt')}
              detail={format.dateTime(visit.slaDueAt)}
              value={t(entry.slaMet ? 'visit.slaMet' : 'visit.slaMissed')}
              tone={entry.slaMet ? 'success' : 'danger'}
            />
          )}
        </View>
      )}
    </SectionCard>
  );
}
